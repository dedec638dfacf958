import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, useWindowDimensions } from 'react-native';

import { Text } from './Text';
import { createStyles, usePalette, useTheme } from './theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from './tokens';

// `value` and `maxLength` both break Zhuyin, Korean and Japanese composition.
export interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'maxLength'
> {
  /** What a screen reader says. */
  label: string;
  /** The initial text, and then the last text that `onChangeText` reported. */
  text?: string;
  ref?: Ref<TextInput>;
}

/**
 * A changing `defaultValue` rewrites the native field, which breaks composition. So it follows
 * `text` only when React Native resets the field to it: on a change of color or text size, and on
 * Android at the first layout after `clear()`.
 */
function useDefaultValue(text: string): string {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const [snapshot, setSnapshot] = useState({ text, palette, fontScale });
  const isCleared = text === '' && snapshot.text !== '';
  if (isCleared || palette !== snapshot.palette || fontScale !== snapshot.fontScale) {
    setSnapshot({ text, palette, fontScale });
  }
  return snapshot.text;
}

export function TextField({ label, text = '', style, ...props }: TextFieldProps): ReactNode {
  const defaultValue = useDefaultValue(text);
  const styles = useStyles();
  const { palette, colorScheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
      defaultValue={defaultValue}
      keyboardAppearance={colorScheme}
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.textMuted}
      style={[styles.field, props.multiline && styles.multiline, style]}
      {...props}
    />
  );
}

export function LengthCounter({ length, limit }: { length: number; limit: number }): ReactNode {
  return (
    <Text
      variant="label"
      language="en"
      align="right"
      maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      color={length > limit ? 'incorrectText' : 'textMuted'}
    >
      {length} / {limit}
    </Text>
  );
}

const useStyles = createStyles((palette) => ({
  field: {
    minHeight: spacing.xxxl,
    padding: spacing.md,
    borderRadius: radius.chip,
    backgroundColor: palette.inset,
    color: palette.text,
    fontSize: 17,
  },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
}));
