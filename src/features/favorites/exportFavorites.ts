import { formatIsoDate } from '@/core/dates';
import type { FavoriteEntry } from '@/core/favoriteEntries';
import { formatFavoritesCsv } from '@/core/favoritesCsv';
import { translateMessage } from '@/i18n/translate';
import type { FileExporter } from '@/services/fileExporter';
import { useSettings } from '@/storage/settings';
import { showRetryToast } from '@/ui/toast';

export function exportFavorites(exporter: FileExporter, entries: readonly FavoriteEntry[]): void {
  exporter
    .exportFile({
      name: `quebao-favorites-${formatIsoDate(Date.now())}.csv`,
      mimeType: 'text/csv',
      content: formatFavoritesCsv(entries, useSettings.getState().uiLang),
    })
    .catch(() =>
      showRetryToast(translateMessage('favorites.exportFailed'), () =>
        exportFavorites(exporter, entries),
      ),
    );
}
