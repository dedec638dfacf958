import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTranslate } from '@/i18n/translate';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { navigateBack } from './navigation';
import { useBottomPadding } from './Screen';
import { Text } from './Text';
import { createStyles } from './theme';
import { MAX_CHROME_FONT_SCALE, radius, spacing } from './tokens';
import { useSheetMotion } from './useSheetMotion';

interface SheetProps {
  title: string;
  children: ReactNode;
  /** Stays in view under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
}

/** The frame of a route under `app/sheets/`, which the stack shows over the previous screen. */
export function Sheet({ title, children, footer }: SheetProps): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomPadding();
  const { dragGesture, panelStyle } = useSheetMotion(navigateBack);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.backdrop, { paddingTop: insets.top + spacing.sm }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={navigateBack}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={navigateBack}
        style={[styles.panel, { paddingBottom }, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.header}>
            <View style={styles.handle} />
            <View style={layout.row}>
              <Text
                role="heading"
                variant="title"
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={layout.fill}
              >
                {title}
              </Text>
              <IconButton
                icon={X}
                iconColor="textMuted"
                label={translate('common.close')}
                onPress={navigateBack}
              />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.section}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((palette) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.header,
    borderTopRightRadius: radius.header,
    backgroundColor: palette.surface,
  },
  header: {
    gap: spacing.xs,
    padding: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    borderRadius: radius.round,
    backgroundColor: palette.divider,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.lg },
}));
