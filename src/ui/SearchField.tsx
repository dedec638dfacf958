import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, type RefObject, useDeferredValue, useRef, useState } from 'react';
import { Platform, type TextInput, View } from 'react-native';

import { useTranslate } from '@/i18n/translate';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextField } from './TextField';
import { createStyles, usePalette } from './theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from './tokens';

interface SearchInput {
  /** The trimmed text. It lags behind typing while results render. */
  query: string;
  text: string;
  inputRef: RefObject<TextInput | null>;
  setText: (text: string) => void;
  clearText: () => void;
}

export function useSearchInput(initialText = ''): SearchInput {
  const inputRef = useRef<TextInput>(null);
  const [text, setText] = useState(initialText);
  const query = useDeferredValue(text.trim());

  function clearText(): void {
    inputRef.current?.clear();
    setText('');
  }

  return { query, text, inputRef, setText, clearText };
}

interface SearchFieldProps {
  input: SearchInput;
  placeholder: string;
  autoFocus?: boolean;
}

/** A search field for a `Header`. */
export function SearchField({ input, placeholder, autoFocus }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const translate = useTranslate();
  const { query, text, inputRef, setText, clearText } = input;
  return (
    <View style={styles.frame}>
      <Icon icon={Search} color="onPrimaryMuted" size={20} />
      <TextField
        ref={inputRef}
        role="searchbox"
        label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.onPrimaryMuted}
        // Android draws `selectionColor` opaque, which would hide the selected white text.
        selectionColor={Platform.select({ ios: palette.highlight })}
        cursorColor={palette.highlight}
        selectionHandleColor={palette.highlight}
        text={text}
        onChangeText={setText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          variant="plainLight"
          label={translate('common.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: palette.primaryDark,
  },
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: spacing.sm,
    backgroundColor: 'transparent',
    color: palette.onPrimary,
  },
}));
