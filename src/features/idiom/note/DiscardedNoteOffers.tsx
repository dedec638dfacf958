import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { discardedNotes } from '@/storage/discardedNotes';
import { Button } from '@/ui/Button';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { WarningCard } from '../WarningCard';
import { deleteDiscardedNote, restoreDiscardedNote } from './noteActions';

export function DiscardedNoteOffers({ idiomId }: { idiomId: string }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const notes = [...discardedNotes.useRecords().values()].filter(
    (note) => note.idiomId === idiomId,
  );
  return notes.map((discarded) => (
    <WarningCard
      key={discarded.updatedAt}
      icon={RotateCcwClock}
      title={translate('idiom.discardedNote.title')}
    >
      <Text variant="caption" color="incorrectText">
        {translate('idiom.discardedNote.message')}
      </Text>
      <View style={styles.quotation}>
        <Text selectable>{discarded.note}</Text>
      </View>
      <View style={layout.row}>
        <Button
          variant="primary"
          size="compact"
          label={translate('idiom.discardedNote.restore')}
          onPress={() => restoreDiscardedNote(discarded)}
          style={layout.fill}
        />
        <Button
          variant="plain"
          size="compact"
          label={translate('idiom.discardedNote.delete')}
          onPress={() => deleteDiscardedNote(discarded)}
          style={layout.fill}
        />
      </View>
    </WarningCard>
  ));
}

const useStyles = createStyles((palette) => ({
  quotation: { padding: spacing.md, borderRadius: radius.chip, backgroundColor: palette.surface },
}));
