import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import type { Language } from '@/core/languages';
import { useLanguage } from '@/i18n/translate';

import type { ColorName } from './palettes';
import { useTheme } from './theme';
import { fontFamily } from './tokens';

// Fredoka and Nunito Sans lack CJK and the pinyin letters ǐ, ǒ and ǚ, which the system font sets.
const FACES = {
  heading: { latin: { fontFamily: fontFamily.heading }, cjk: { fontWeight: '700' } },
  bold: { latin: { fontFamily: fontFamily.bodyBold }, cjk: { fontWeight: '700' } },
  regular: { latin: { fontFamily: fontFamily.body }, cjk: {} },
  kai: { latin: { fontFamily: fontFamily.kai }, cjk: { fontFamily: fontFamily.kai } },
  system: { latin: {}, cjk: {} },
} as const;

const VARIANTS = {
  display: { fontSize: 28, lineHeight: 34, face: FACES.heading },
  title: { fontSize: 20, lineHeight: 26, face: FACES.heading },
  heading: { fontSize: 17, lineHeight: 24, face: FACES.heading },
  bodyLarge: { fontSize: 17, lineHeight: 24, face: FACES.regular },
  body: { fontSize: 15, lineHeight: 23, face: FACES.regular },
  bodyBold: { fontSize: 15, lineHeight: 23, face: FACES.bold },
  caption: { fontSize: 13, lineHeight: 18, face: FACES.regular },
  label: { fontSize: 13, lineHeight: 18, face: FACES.bold },
  study: { fontSize: 19, lineHeight: 28, face: FACES.kai },
  studySmall: { fontSize: 17, lineHeight: 24, face: FACES.kai },
  idiom: { fontSize: 23, lineHeight: 30, face: FACES.kai },
  pinyin: { fontSize: 15, lineHeight: 20, face: FACES.system },
} as const;

export type TextVariant = keyof typeof VARIANTS;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** The text's language where it is not the interface's. Pass `en` for numbers in Fredoka. */
  language?: Language;
  align?: TextStyle['textAlign'];
}

function getTextStyle(variant: TextVariant, language: Language): TextStyle {
  const { face, ...metrics } = VARIANTS[variant];
  return { ...metrics, ...(language === 'en' ? face.latin : face.cjk) };
}

export function Text({
  variant = 'body',
  color = 'text',
  language,
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const { palette, allowFontScaling } = useTheme();
  const interfaceLanguage = useLanguage();
  const variantStyle = getTextStyle(variant, language ?? interfaceLanguage);
  return (
    <NativeText
      allowFontScaling={allowFontScaling}
      maxFontSizeMultiplier={2}
      lineBreakStrategyIOS="hangul-word"
      accessibilityLanguage={VARIANTS[variant].face === FACES.kai ? 'zh-TW' : undefined}
      style={[variantStyle, { color: palette[color], textAlign: align }, style]}
      {...props}
    />
  );
}
