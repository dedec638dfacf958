import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '@/i18n/translate';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { navigateBack } from '@/ui/navigation';
import { Screen, useBottomPadding } from '@/ui/Screen';
import { useTheme } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

interface ExerciseScreenProps {
  /** Shown beside the close button. */
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The full-color frame of questions and results. */
export function ExerciseScreen({ header, footer, children }: ExerciseScreenProps): ReactNode {
  const translate = useTranslate();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const paddingBottom = useBottomPadding();
  return (
    <Screen background="primaryDark">
      <View style={[styles.header, { paddingTop }]}>
        <IconButton
          icon={X}
          variant="primary"
          label={translate('common.close')}
          onPress={navigateBack}
        />
        {header}
      </View>
      <View style={layout.fill}>{children}</View>
      <View style={[styles.footer, { paddingBottom }]}>{footer}</View>
    </Screen>
  );
}

/** The color of a card on this screen. In dark mode, `surface` is too close to the backdrop. */
export function useExerciseCardColor(): string {
  const { palette, colorScheme } = useTheme();
  return colorScheme === 'dark' ? palette.primarySurface : palette.background;
}

export const exerciseStyles = StyleSheet.create({
  body: { flexGrow: 1, gap: 10, paddingHorizontal: spacing.lg },
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: 10 },
});
