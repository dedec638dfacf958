import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Language } from '@/core/languages';
import { useTranslate } from '@/i18n/translate';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { navigateBack } from './navigation';
import { Text } from './Text';
import { createStyles } from './theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from './tokens';

interface HeaderProps {
  title?: string;
  titleLanguage?: Language;
  /** The small line above the title. */
  subtitle?: string;
  hasBackButton?: boolean;
  actions?: ReactNode;
  /** Content under the title row, such as a search field. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function BackButton(): ReactNode {
  const translate = useTranslate();
  return (
    <IconButton
      icon={ChevronLeft}
      variant="header"
      label={translate('common.back')}
      onPress={navigateBack}
    />
  );
}

export function Header({
  title,
  titleLanguage,
  subtitle,
  hasBackButton = false,
  actions,
  children,
  style,
}: HeaderProps): ReactNode {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.header, { paddingTop }, style]}>
      <View style={styles.titleRow}>
        {hasBackButton && <BackButton />}
        <View style={layout.fill}>
          {subtitle !== undefined && (
            <Text
              variant="label"
              color="onPrimaryMuted"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
          {title !== undefined && (
            <Text
              role="heading"
              variant={hasBackButton ? 'title' : 'display'}
              color="onPrimary"
              language={titleLanguage}
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    borderBottomLeftRadius: radius.header,
    borderBottomRightRadius: radius.header,
    backgroundColor: palette.primary,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
