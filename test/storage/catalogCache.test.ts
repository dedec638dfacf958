import { zIdiomSummary } from '@/api/generated/zod.gen';
import { queryClient } from '@/api/queryClient';
import { readCatalog, writeCatalog } from '@/features/catalog/catalogCache';
import { catalogQuery } from '@/features/catalog/catalogQuery';

import { buildIdiom } from '../builders';
import { fakeAsyncStorage } from '../fakes/asyncStorage';
import { server } from '../server/server';

function buildCatalog(idiomCount: number, etag = '"1"') {
  const idioms = Array.from({ length: idiomCount }, (_, index) =>
    zIdiomSummary.parse(buildIdiom({ text: `成語${index}` })),
  );
  return { etag, idioms, dictionaryVersions: { idioms: '2020_20260929' } };
}

it('stores both dictionaries within Android’s default limits', async () => {
  const catalog = buildCatalog(10_200);

  await writeCatalog(catalog);

  expect(await readCatalog()).toEqual(catalog);
});

it('ignores a catalog whose parts come from two downloads', async () => {
  await writeCatalog(buildCatalog(1500, '"old"'));
  const oldPart = fakeAsyncStorage.rows.get('cache/catalog/1')!;
  await writeCatalog(buildCatalog(1500, '"new"'));

  fakeAsyncStorage.rows.set('cache/catalog/1', oldPart);

  expect(await readCatalog()).toBeUndefined();
});

it('keeps the stored catalog when the server says that its ETag is current', async () => {
  const catalog = buildCatalog(3);
  await writeCatalog(catalog);
  server.handlers['GET /idioms'] = ({ headers }) => ({
    status: headers.get('If-None-Match') === catalog.etag ? 304 : 500,
  });

  expect(await queryClient.fetchQuery(catalogQuery)).toEqual(catalog);
});
