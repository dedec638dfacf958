import { useQuery } from '@tanstack/react-query';

import type { IdiomList } from '@/core/quiz/idiomRelations';
import { catalogQuery } from '@/features/catalog/catalogQuery';
import { useVisibleIdioms } from '@/features/catalog/useCatalog';

export interface PracticeIdioms {
  idioms: IdiomList;
  /** Without a catalog, `idioms` holds only those of the cached stories and the bundled ones. */
  catalogStatus: 'loading' | 'missing' | 'ready';
}

export function usePracticeIdioms(): PracticeIdioms {
  const idioms = useVisibleIdioms();
  // `isFetched` stays true during a retry, so an exercise in progress never returns to a skeleton.
  const { data, isFetched } = useQuery({ ...catalogQuery, enabled: false });
  if (data) return { idioms, catalogStatus: 'ready' };
  return { idioms, catalogStatus: isFetched ? 'missing' : 'loading' };
}
