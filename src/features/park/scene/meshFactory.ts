import {
  type BufferGeometry,
  type IUniform,
  Mesh,
  type ShaderMaterial,
  type Vector3Tuple,
} from 'three';

import { createMaterial, getRenderOrder, type Layer } from './materials';

export interface MeshFactory {
  createMesh: (geometry: BufferGeometry, layer: Layer) => Mesh;
  /** Sets uniforms of every material. */
  setUniforms: (valuesByName: object) => void;
  /** Frees the GPU copies of all meshes. The next renderer that draws them uploads them again. */
  disposeMeshes: () => void;
}

export function createMeshFactory(lampPositions: Vector3Tuple[]): MeshFactory {
  const uniforms: Record<string, IUniform> = { lampPositions: { value: lampPositions.flat() } };
  const materials = new Map<Layer, ShaderMaterial>();
  const geometries = new Set<BufferGeometry>();
  return {
    createMesh(geometry, layer) {
      const material =
        materials.get(layer) ?? createMaterial(layer, uniforms, lampPositions.length);
      materials.set(layer, material);
      geometries.add(geometry);
      const mesh = new Mesh(geometry, material);
      mesh.renderOrder = getRenderOrder(layer);
      // Vertex shaders move shadows, reflections and particles out of their geometry's bounds.
      mesh.frustumCulled = false;
      return mesh;
    },
    setUniforms(valuesByName) {
      for (const [name, value] of Object.entries(valuesByName)) uniforms[name] = { value };
    },
    disposeMeshes() {
      geometries.forEach((geometry) => geometry.dispose());
      materials.forEach((material) => material.dispose());
    },
  };
}
