import { act, waitFor } from '@testing-library/react-native';

import type { IdiomDetail } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';

import { buildIdiom } from '../builders';
import { renderApp } from '../renderApp';
import { server } from '../server/server';

/** An entry that is in no story and is not bundled with the park. */
export const ENTRY = buildIdiom({
  text: '一乾二淨',
  zhuyin: 'ㄧ ㄍㄢ ㄦˋ ㄐㄧㄥˋ',
  pinyin: 'yī gān èr jìng',
  meaning: '乾淨得沒有灰塵。',
  meaningByLang: { en: 'Spotless.', ko: '티 없이 깨끗하다.', ja: 'ちり一つない。' },
  examples: ['哥哥把廚房擦得一乾二淨。'],
  examplesByLang: { en: ['My brother left the kitchen spotless.'] },
});
export const ENTRY_PATH = `/idiom/${ENTRY.id}`;
export const EXAMPLE_TRANSLATION = ENTRY.examplesByLang.en[0];

/** react-query notifies its observers in a later task, whose render can start more queries. */
export async function waitForQueries() {
  let hasUpdate = true;
  const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
    if (type === 'updated') hasUpdate = true;
  });
  while (hasUpdate) {
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    hasUpdate = false;
    await act(() => new Promise((resolve) => setTimeout(resolve)));
  }
  unsubscribe();
}

/** Serves `ENTRY` with `overrides`, and launches the app on it. */
export async function openEntry(
  overrides: Partial<IdiomDetail> = {},
  options: Parameters<typeof renderApp>[1] = {},
) {
  server.content.idioms.push({ ...ENTRY, ...overrides });
  const services = await renderApp(ENTRY_PATH, options);
  await waitForQueries();
  return services;
}

/** Fakes only timeouts: a mounted app's clean-up never ends when its microtasks are faked too. */
export function installFakeTimeouts() {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}
