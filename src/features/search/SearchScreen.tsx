import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { buildSearchIndex, searchIdioms } from '@/core/search/idiomSearch';
import { isIdiomVisible } from '@/core/studentFilter';
import { catalogQuery } from '@/features/catalog/catalogQuery';
import { useKnownIdioms } from '@/features/catalog/useCatalog';
import { useTranslate } from '@/i18n/translate';
import { useSettings } from '@/storage/settings';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { SearchField, useSearchInput } from '@/ui/SearchField';

import { CatalogPlaceholder } from './CatalogPlaceholder';
import { HiddenCountNote } from './HiddenCountNote';
import { IdiomResultList } from './IdiomResultList';
import { SearchSuggestions } from './SearchSuggestions';

export function SearchScreen(): ReactNode {
  const translate = useTranslate();
  const input = useSearchInput(useLocalSearchParams<{ query?: string }>().query);
  const hasCatalog = useQuery(catalogQuery).data !== undefined;
  return (
    <Screen>
      <Header hasBackButton title={translate('search.title')}>
        <SearchField input={input} placeholder={translate('search.placeholder')} autoFocus />
      </Header>
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {hasCatalog ? (
          <SearchResults query={input.query} onClear={input.clearText} />
        ) : (
          <CatalogPlaceholder />
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

function SearchResults({ query, onClear }: { query: string; onClear: () => void }): ReactNode {
  const translate = useTranslate();
  const studentMode = useSettings((settings) => settings.studentMode);
  const knownIdioms = useKnownIdioms();
  const index = useMemo(() => buildSearchIndex([...knownIdioms.values()]), [knownIdioms]);
  const matches = useMemo(() => searchIdioms(index, query), [index, query]);
  if (query === '') return <SearchSuggestions />;

  const idioms = matches.filter((idiom) => isIdiomVisible(idiom, studentMode));
  return (
    <>
      <HiddenCountNote count={matches.length - idioms.length} />
      {idioms.length > 0 ? (
        <IdiomResultList
          idioms={idioms}
          title={translate('common.idiomCount', { count: idioms.length })}
        />
      ) : (
        <EmptyState
          pose="thinking"
          title={translate('search.noMatch.title')}
          message={translate('search.noMatch.message')}
        >
          <Button label={translate('search.noMatch.action')} onPress={onClear} />
        </EmptyState>
      )}
    </>
  );
}
