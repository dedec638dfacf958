import { router, useScrollToTop } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { FavoriteEntry } from '@/core/favoriteEntries';
import { useSyncStatusLabel } from '@/features/account/useSyncStatusLabel';
import { HiddenCountNote } from '@/features/search/HiddenCountNote';
import { useTranslate } from '@/i18n/translate';
import { useServices } from '@/services/Services';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Header } from '@/ui/Header';
import { IconButton } from '@/ui/IconButton';
import { Screen } from '@/ui/Screen';
import { SearchField, useSearchInput } from '@/ui/SearchField';
import { spacing } from '@/ui/tokens';

import { exportFavorites } from './exportFavorites';
import { FavoriteRow } from './FavoriteRow';
import { useFavoriteEntries } from './useFavoriteEntries';

export function FavoritesScreen(): ReactNode {
  const translate = useTranslate();
  const { fileExporter } = useServices();
  const syncStatus = useSyncStatusLabel();
  const input = useSearchInput();
  const { entries, matches, hiddenMatchCount } = useFavoriteEntries(input.query);
  return (
    <Screen>
      <Header
        title={translate('common.tabs.favorites')}
        subtitle={`${translate('common.idiomCount', { count: entries.length })} · ${syncStatus}`}
        actions={
          entries.length > 0 && (
            <IconButton
              icon={Download}
              variant="header"
              label={translate('favorites.export')}
              onPress={() => exportFavorites(fileExporter, entries)}
            />
          )
        }
      >
        {(entries.length > 0 || input.query !== '') && (
          <SearchField input={input} placeholder={translate('favorites.searchPlaceholder')} />
        )}
      </Header>
      <HiddenCountNote count={hiddenMatchCount} />
      {matches.length > 0 ? (
        <FavoriteList entries={matches} />
      ) : (
        <NoFavorites query={input.query} />
      )}
    </Screen>
  );
}

function FavoriteList({ entries }: { entries: FavoriteEntry[] }): ReactNode {
  const listRef = useRef<FlatList<FavoriteEntry>>(null);
  useScrollToTop(listRef);
  return (
    <FlatList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.idiomId}
      renderItem={({ item }) => <FavoriteRow {...item} />}
      initialNumToRender={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
}

function NoFavorites({ query }: { query: string }): ReactNode {
  const translate = useTranslate();
  const state = query === '' ? 'empty' : 'noMatch';
  return (
    <EmptyState
      pose={state === 'empty' ? 'asleep' : 'thinking'}
      title={translate(`favorites.${state}.title`)}
      message={translate(`favorites.${state}.message`)}
    >
      <Button
        icon={Search}
        label={translate(`favorites.${state}.action`)}
        onPress={() => router.navigate({ pathname: '/search', params: { query } })}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, padding: spacing.lg },
});
