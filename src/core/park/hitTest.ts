import { projectPoint, type ScreenPoint, type Viewport } from './camera';
import type { CharacterId } from './characters';
import { getActorCenter, type ParkState } from './simulation';

/** Points added to each character's radius on screen. */
const HIT_SLOP = 16;

/** Returns the character under `point`; where hit areas overlap, the one whose center is nearest. */
export function findCharacterAt(
  point: ScreenPoint,
  state: ParkState,
  viewport: Viewport,
): CharacterId | null {
  const hits = state.actors.flatMap((actor) => {
    const center = projectPoint(getActorCenter(actor), state.camera, viewport);
    const distance = Math.hypot(point.x - center.x, point.y - center.y);
    const hitRadius = (actor.character.height / 2) * center.scale + HIT_SLOP;
    return distance <= hitRadius ? [{ id: actor.character.id, distance }] : [];
  });
  return hits.sort((first, second) => first.distance - second.distance)[0]?.id ?? null;
}
