import { usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './Icon';
import { layout } from './layout';
import { useBottomPadding } from './Screen';
import { Text } from './Text';
import { createStyles } from './theme';
import { dismissToast, type Toast, useToasts } from './toast';
import { BUTTON_HEIGHT, MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const toasts = useToasts((state) => state.toasts);
  const isSheetOpen = usePathname().startsWith('/sheets/');
  const top = useSafeAreaInsets().top + spacing.sm;
  // Clears the tab bar and a screen's bottom button.
  const bottom = useBottomPadding() + BUTTON_HEIGHT + spacing.sm;
  const toastViews = toasts.map((toast) => <ToastView key={toast.message} toast={toast} />);
  // A sheet's buttons and fields are at the bottom.
  if (isSheetOpen) return <View style={[styles.host, { top }]}>{toastViews}</View>;
  return (
    <KeyboardStickyView offset={{ opened: bottom - spacing.sm }} style={[styles.host, { bottom }]}>
      {toastViews}
    </KeyboardStickyView>
  );
}

function ToastView({ toast }: { toast: Toast }): ReactNode {
  const styles = useStyles();
  const { message, action } = toast;
  const isWarning = toast.kind === 'warning';
  const duration = action || isWarning ? LONG_DURATION_MS : SHORT_DURATION_MS;
  useAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(() => dismissToast(toast), duration);
    return () => clearTimeout(timer);
  }, [toast, duration]);

  return (
    <View role="alert" style={[layout.row, styles.toast]}>
      <Icon icon={isWarning ? CircleAlert : CircleCheck} color="highlight" size={20} />
      <Text
        color="negativeText"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          style={styles.action}
          onPress={() => {
            dismissToast(toast);
            action.onPress();
          }}
        >
          <Text variant="bodyBold" color="highlight" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg, gap: spacing.sm },
  toast: {
    paddingHorizontal: spacing.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: palette.negativeSeal,
    backgroundColor: palette.negativeSurface,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
