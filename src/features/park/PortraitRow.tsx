import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { type CharacterId, CHARACTERS } from '@/core/park/characters';
import { useTranslate } from '@/i18n/translate';
import { createStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { Portrait } from './portraits/Portrait';

const ROW_HEIGHT = 64;
const MAX_PORTRAIT_SIZE = 52;

/** The height that the row covers at the bottom of the garden. */
export const PORTRAIT_ROW_INSET = ROW_HEIGHT + spacing.sm;

interface PortraitRowProps {
  selectedId: CharacterId | undefined;
  onSelect: (characterId: CharacterId) => void;
}

export function PortraitRow({ selectedId, onSelect }: PortraitRowProps): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const availableWidth = useWindowDimensions().width - spacing.xl;
  const size = Math.min(MAX_PORTRAIT_SIZE, availableWidth / CHARACTERS.length - spacing.xs);
  return (
    <View style={styles.row}>
      {CHARACTERS.map(({ id }) => (
        <Touchable
          key={id}
          label={translate(`park.characters.${id}.name`)}
          aria-expanded={id === selectedId}
          onPress={() => onSelect(id)}
          style={[styles.portrait, id === selectedId && styles.selected]}
        >
          <Portrait characterId={id} size={size} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xs,
    height: ROW_HEIGHT,
    marginBottom: spacing.sm,
    paddingHorizontal: (ROW_HEIGHT - MAX_PORTRAIT_SIZE) / 2,
    borderRadius: radius.round,
    backgroundColor: palette.surface,
  },
  portrait: {
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: palette.farHill,
  },
  selected: { backgroundColor: palette.highlight },
}));
