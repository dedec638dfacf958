import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Language, LANGUAGES } from '@/core/languages';
import { useLanguage, useTranslate } from '@/i18n/translate';
import { updateSettings } from '@/storage/settings';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

// Each language is named in itself, so that it can be found from any other.
const LANGUAGE_NAMES: Record<Language, string> = {
  'zh-Hant': '繁體中文',
  en: 'English',
  ko: '한국어',
  ja: '日本語',
};

export function LanguageSection(): ReactNode {
  const styles = useStyles();
  const title = useTranslate()('settings.language');
  const selectedLanguage = useLanguage();
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={layout.wrappingRow}>
        {LANGUAGES.map((uiLang) => {
          const isSelected = uiLang === selectedLanguage;
          return (
            <Touchable
              key={uiLang}
              role="radio"
              aria-checked={isSelected}
              label={LANGUAGE_NAMES[uiLang]}
              onPress={() => updateSettings({ uiLang })}
              style={[layout.row, styles.option, isSelected && styles.selectedOption]}
            >
              {isSelected && <Icon icon={Check} color="onLink" size={18} />}
              <Text
                variant="bodyBold"
                language={uiLang}
                color={isSelected ? 'onLink' : 'text'}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {LANGUAGE_NAMES[uiLang]}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createStyles((palette) => ({
  option: {
    flexBasis: '40%',
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: spacing.xxxl,
    borderRadius: radius.chip,
    backgroundColor: palette.inset,
  },
  selectedOption: { backgroundColor: palette.link },
}));
