import { Scene } from 'three';

import { CHARACTERS } from '@/core/park/characters';
import type { ParkState } from '@/core/park/simulation';
import type { ColorScheme } from '@/ui/palettes';

import { GARDEN_COLORS } from '../colors';
import { createCharacterRig } from './characters/rig';
import { buildGardenLayout } from './gardenLayout';
import { createKoiSchool } from './koiSchool';
import { LIGHTING } from './lighting';
import type { Layer } from './materials';
import { createMeshFactory } from './meshFactory';
import { buildWater } from './models/pond';
import { buildSky } from './models/sky';
import { buildGlowGeometry, buildPetalGeometry } from './particles';
import { mergeParts, parseColor, type Part } from './parts';

/** Keeps the characters from breathing and blinking in unison. */
const ACTOR_TIME_OFFSET_SECONDS = 1.7;

export interface GardenScene {
  scene: Scene;
  applyState: (state: ParkState, colorScheme: ColorScheme) => void;
  disposeMeshes: () => void;
}

export function createGardenScene(): GardenScene {
  const layout = buildGardenLayout();
  const meshFactory = createMeshFactory(layout.lampPositions);
  const { createMesh, setUniforms, disposeMeshes } = meshFactory;
  const scene = new Scene();
  setUniforms({ waterColor: parseColor(GARDEN_COLORS.water) });

  function addParts(parts: Part[], layers: Layer[]): void {
    const geometry = mergeParts(parts);
    scene.add(...layers.map((layer) => createMesh(geometry, layer)));
  }

  addParts(buildSky(), ['sky']);
  addParts(layout.distant, ['distant']);
  addParts(buildWater(), ['water']);
  addParts(layout.ground, ['ground']);
  addParts(layout.reflected, ['scenery', 'shadow', 'reflection']);
  addParts(layout.shadowed, ['scenery', 'shadow']);
  addParts(layout.unshadowed, ['scenery']);

  const glow = createMesh(buildGlowGeometry(layout.lampPositions), 'glow');
  const petals = createMesh(buildPetalGeometry(layout.plumTreePositions), 'petal');
  const koiSchool = createKoiSchool(meshFactory);
  const rigs = CHARACTERS.map(({ id }) => createCharacterRig(id, meshFactory));
  scene.add(glow, petals, koiSchool.root, ...rigs.map(({ root }) => root));

  function applyState({ actors, timeSeconds }: ParkState, colorScheme: ColorScheme): void {
    setUniforms({ ...LIGHTING[colorScheme], timeSeconds });
    glow.visible = colorScheme === 'dark';
    petals.visible = colorScheme === 'light';
    koiSchool.applyTime(timeSeconds);
    actors.forEach((actor, index) =>
      rigs[index]?.applyPose(actor, timeSeconds + index * ACTOR_TIME_OFFSET_SECONDS),
    );
  }

  return { scene, applyState, disposeMeshes };
}
