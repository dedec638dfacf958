import { z } from 'zod';

import { readRows, writeRows } from '@/storage/rows';

import { fakeAsyncStorage } from '../fakes/asyncStorage';

const KEYS = Array.from({ length: 1200 }, (_, index) => `row/${index}`);

beforeEach(() => writeRows(KEYS.map((key) => [key, key])));

it('reads every row of a long list, in order', async () => {
  expect(await readRows(KEYS, z.string())).toEqual(KEYS);
});

it('passes multiGet at most 500 keys at a time', async () => {
  const multiGet = jest.spyOn(fakeAsyncStorage, 'multiGet');

  await readRows(KEYS, z.string());

  expect(multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([500, 500, 200]);
});
