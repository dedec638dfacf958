import Flag from 'lucide-react-native/icons/flag';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { toggleFavorite } from '@/features/favorites/favoriteActions';
import { openReportSheet } from '@/features/navigation';
import { useTranslate } from '@/i18n/translate';
import { useIsFavorite } from '@/storage/favorites';
import { IconButton } from '@/ui/IconButton';

import { commitNoteDraft } from './note/noteActions';

export function EntryActions({ idiomId }: { idiomId: string }): ReactNode {
  const translate = useTranslate();
  const isFavorite = useIsFavorite(idiomId);

  function handleStarPress(): void {
    // The undo restores the saved note, which must include the latest keystrokes.
    if (isFavorite) commitNoteDraft(idiomId);
    toggleFavorite(idiomId);
  }

  return (
    <>
      <IconButton
        icon={Flag}
        variant="header"
        label={translate('idiom.report')}
        onPress={() => openReportSheet({ idiomId })}
      />
      <IconButton
        icon={Star}
        variant="header"
        iconColor={isFavorite ? 'highlight' : undefined}
        isFilled={isFavorite}
        label={translate(isFavorite ? 'idiom.removeFavorite' : 'idiom.addFavorite')}
        onPress={handleStarPress}
      />
    </>
  );
}
