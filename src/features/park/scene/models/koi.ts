import { GARDEN_COLORS as COLORS } from '../../colors';
import { applyEmission, mirrorParts, type Part } from '../parts';
import { createBlade, createDisc } from '../primitives';

/** A flat fish that faces z. Later parts cover earlier ones, and the tail starts at the origin. */
export function buildKoi(bodyColor: string, patchColor: string): { body: Part[]; tail: Part[] } {
  const fins = mirrorParts([
    createBlade(COLORS.plaster, [0.06, 1, 0.11], [0.06, 0, 0.42], [0, 2.1, 0]),
  ]);
  const trunk = [
    createDisc(bodyColor, [0.075, 1, 0.24], [0, 0, 0.2]),
    createDisc(bodyColor, [0.12, 1, 0.24], [0, 0, 0.36]),
  ];
  const patches = [
    createDisc(patchColor, [0.07, 1, 0.07], [0, 0, 0.48]),
    createDisc(patchColor, [0.06, 1, 0.09], [0.02, 0, 0.26]),
  ];
  const tail = mirrorParts([createBlade(bodyColor, [0.06, 1, 0.14], [0, 0, 0.04], [0, 2.7, 0])]);
  return {
    body: applyEmission([...fins, ...trunk, ...patches], 0.3),
    tail: applyEmission(tail, 0.3),
  };
}
