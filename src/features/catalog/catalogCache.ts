import { z } from 'zod';

import type { IdiomCatalog } from '@/api/generated/types.gen';
import { zIdiomCatalog, zIdiomSummary } from '@/api/generated/zod.gen';
import { splitIntoChunks } from '@/core/arrays';
import { readCache, writeCache } from '@/storage/cache';

export interface Catalog extends IdiomCatalog {
  etag: string;
}

// Android cannot read a row above about 2 MB. A part of this many idioms is about 300 KB.
const IDIOMS_PER_PART = 1000;
const MANIFEST_NAME = 'catalog/manifest';
// An idiom is stored as its values in this order, which leaves out a third of the bytes.
const FIELD_NAMES = zIdiomSummary.keyof().options;

const manifestSchema = zIdiomCatalog
  .omit({ idioms: true })
  .extend({ etag: z.string(), fieldNames: z.array(z.string()), partCount: z.int() });

function getPartName(index: number): string {
  return `catalog/${index}`;
}

export function writeCatalog({ idioms, ...manifest }: Catalog): Promise<void> {
  const rows = idioms.map((idiom) => FIELD_NAMES.map((name) => idiom[name]));
  const parts = splitIntoChunks(rows, IDIOMS_PER_PART).map((partRows, index) => [
    getPartName(index),
    { etag: manifest.etag, rows: partRows },
  ]);
  return writeCache({
    ...Object.fromEntries(parts),
    [MANIFEST_NAME]: { ...manifest, fieldNames: FIELD_NAMES, partCount: parts.length },
  });
}

/** Returns the stored catalog, unless a part is missing or belongs to another download. */
export async function readCatalog(): Promise<Catalog | undefined> {
  const manifest = await readCache(MANIFEST_NAME, manifestSchema);
  if (!manifest) return undefined;
  const { fieldNames, partCount, ...metadata } = manifest;

  function decodeRow(row: unknown[]): unknown {
    const idiom: Record<string, unknown> = {};
    fieldNames.forEach((name, index) => (idiom[name] = row[index]));
    return idiom;
  }
  const partSchema = z.object({
    etag: z.literal(manifest.etag),
    rows: z.array(z.preprocess(decodeRow, zIdiomSummary)),
  });

  const catalog: Catalog = { ...metadata, idioms: [] };
  // Reading one part at a time lets touches be handled between the parts.
  for (let index = 0; index < partCount; index += 1) {
    const part = await readCache(getPartName(index), partSchema);
    if (!part) return undefined;
    catalog.idioms.push(...part.rows);
  }
  return catalog;
}
