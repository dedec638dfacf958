import type { Point3 } from './math';

export type CharacterId =
  'tabbyCat' | 'tuxedoCat' | 'brownDog' | 'whiteDog' | 'confucius' | 'zhugeLiang';

export interface Character {
  id: CharacterId;
  origin: Point3;
  /** The character stays within this distance of `origin`. That disc holds no obstacle. */
  movementRadius: number;
  height: number;
  /** Radians about y while idle; 0 faces the default camera. */
  idleHeading: number;
}

const ANIMAL = { movementRadius: 0.65, height: 1.45 };
const SAGE = { movementRadius: 0, height: 2.25 };

export const CHARACTERS: readonly Character[] = [
  { ...ANIMAL, id: 'tabbyCat', origin: { x: -1.35, y: 0, z: 8.05 }, idleHeading: 0.6 },
  { ...ANIMAL, id: 'tuxedoCat', origin: { x: -2.6, y: 0, z: 4.2 }, idleHeading: 0.7 },
  { ...ANIMAL, id: 'brownDog', origin: { x: 1.72, y: 0, z: 8.1 }, idleHeading: -0.65 },
  { ...ANIMAL, id: 'whiteDog', origin: { x: 0.3, y: 0, z: 5.8 }, idleHeading: -0.5 },
  { ...SAGE, id: 'confucius', origin: { x: -3.35, y: 0, z: -0.6 }, idleHeading: 0.35 },
  { ...SAGE, id: 'zhugeLiang', origin: { x: 0.3, y: 1.05, z: 0.5 }, idleHeading: -0.2 },
];
