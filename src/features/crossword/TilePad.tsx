import Delete from 'lucide-react-native/icons/delete';
import Keyboard from 'lucide-react-native/icons/keyboard';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { idiomSize, radius } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

/** Six keys of 44 points fit a 320-point screen with this gap. */
export const KEY_GAP = 4.5;

interface TilePadProps {
  tiles: readonly string[];
  onEnter: (character: string) => void;
  onErase: () => void;
  onOpenKeyboard: () => void;
}

export function TilePad({ tiles, onEnter, onErase, onOpenKeyboard }: TilePadProps): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const rowLength = Math.ceil(tiles.length / 2);
  const keys = tiles.map((character) => (
    <Touchable
      key={character}
      testID="tile"
      label={character}
      accessibilityLanguage="zh-TW"
      onPress={() => onEnter(character)}
      style={styles.key}
    >
      <Text variant="idiom" allowFontScaling={false} style={styles.character}>
        {character}
      </Text>
    </Touchable>
  ));
  return (
    <View style={styles.pad}>
      <View style={styles.row}>
        {keys.slice(0, rowLength)}
        <Touchable
          label={translate('crossword.erase')}
          onPress={onErase}
          style={[styles.key, styles.commandKey]}
        >
          <Icon icon={Delete} color="link" />
        </Touchable>
      </View>
      <View style={styles.row}>
        {keys.slice(rowLength)}
        <Touchable
          label={translate('crossword.typing.title')}
          onPress={onOpenKeyboard}
          style={[styles.key, styles.commandKey]}
        >
          <Icon icon={Keyboard} color="link" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  pad: { flex: 1, gap: KEY_GAP },
  row: { flex: 1, flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.chip,
    backgroundColor: palette.surface,
  },
  commandKey: { backgroundColor: palette.primarySurface },
  character: { fontSize: idiomSize.medium, lineHeight: 36 },
}));
