import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { Text } from './Text';
import { createStyles, useTheme } from './theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from './tokens';

// `value` and `maxLength` both break Zhuyin, Korean and Japanese composition.
export interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  /** What a screen reader says. */
  label: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, style, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { palette, colorScheme } = useTheme();
  return (
    <TextInput
      aria-label={label}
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
