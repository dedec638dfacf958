import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { isIdiomVisible } from '@/core/studentFilter';
import { storiesQuery } from '@/features/news/storiesQuery';
import { BUNDLED_IDIOMS } from '@/features/park/bundledIdioms';
import { useSettings } from '@/storage/settings';

import { applyBundledPolarity } from './bundledPolarity';
import { catalogQuery } from './catalogQuery';

/**
 * Every idiom that the phone knows, by id, including those that student mode hides. Stories are
 * fetched most often, so their copy of an idiom wins over the catalog's and the bundled one.
 */
export function useKnownIdioms(): ReadonlyMap<string, IdiomSummary> {
  const catalogIdioms = useQuery(catalogQuery).data?.idioms;
  const storyIdioms = useQuery({ ...storiesQuery, enabled: false }).data?.idioms;
  return useMemo(() => {
    const idiomsById = new Map<string, IdiomSummary>(BUNDLED_IDIOMS);
    for (const idioms of [catalogIdioms, storyIdioms]) {
      idioms?.forEach((idiom) => idiomsById.set(idiom.id, applyBundledPolarity(idiom)));
    }
    return idiomsById;
  }, [catalogIdioms, storyIdioms]);
}

/** The known idioms that the user may see. */
export function useVisibleIdioms(): IdiomSummary[] {
  const knownIdioms = useKnownIdioms();
  const studentMode = useSettings((settings) => settings.studentMode);
  return useMemo(
    () => [...knownIdioms.values()].filter((idiom) => isIdiomVisible(idiom, studentMode)),
    [knownIdioms, studentMode],
  );
}
