// A review never waits for the network: it uses the examples that the previous screen has loaded.
import { useQueries } from '@tanstack/react-query';

import type { IdiomDetail } from '@/api/generated/types.gen';
import { queryClient } from '@/api/queryClient';
import { downloadDetail, readDetail } from '@/features/idiom/detailCache';
import { BUNDLED_IDIOMS } from '@/features/park/bundledIdioms';

const QUERY_NAME = 'reviewExamples';

export function useExamplePrefetch(idiomIds: readonly string[]): void {
  useQueries({
    queries: idiomIds.map((id) => ({
      queryKey: [QUERY_NAME, id],
      queryFn: async () => (await readDetail(id)) ?? downloadDetail(id),
      notifyOnChangeProps: [],
    })),
  });
}

export function findExamples(idiomId: string): IdiomDetail | undefined {
  return (
    queryClient.getQueryData<IdiomDetail>([QUERY_NAME, idiomId]) ?? BUNDLED_IDIOMS.get(idiomId)
  );
}
