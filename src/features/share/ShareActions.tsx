import type { LucideIcon } from 'lucide-react-native';
import ImageIcon from 'lucide-react-native/icons/image';
import Link from 'lucide-react-native/icons/link';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { useBottomPadding } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { createStyles, usePalette } from '@/ui/theme';
import { BUTTON_HEIGHT, MAX_CHROME_FONT_SCALE, radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

import { copyLink } from './copyLink';
import type { CardSharing } from './useCardSharing';

export function ShareActions({
  sourceUrl,
  activeMode,
  shareCard,
}: CardSharing & { sourceUrl: string }): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const paddingBottom = useBottomPadding();
  return (
    <View style={[layout.wrappingRow, styles.actions, { paddingBottom }]}>
      <SecondaryAction
        icon={Link}
        label={translate('share.copyLink')}
        onPress={() => copyLink(sourceUrl)}
      />
      <SecondaryAction
        icon={ImageIcon}
        label={translate('share.imageOnly')}
        isBusy={activeMode === 'imageOnly'}
        onPress={() => void shareCard('imageOnly')}
      />
      <Button
        icon={Share}
        label={translate('news.card.share')}
        isBusy={activeMode === 'imageAndLink'}
        onPress={() => void shareCard('imageAndLink')}
        style={styles.mainAction}
      />
    </View>
  );
}

interface SecondaryActionProps {
  icon: LucideIcon;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

/** Its label is under its icon, so that all three actions fit one row on a narrow phone. */
function SecondaryAction({ icon, isBusy = false, ...props }: SecondaryActionProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <Touchable {...props} aria-busy={isBusy} style={[layout.center, styles.secondaryAction]}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette.onPrimary} />
      ) : (
        <Icon icon={icon} color="onPrimary" size={20} />
      )}
      <Text variant="label" color="onPrimary" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
        {props.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  actions: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  mainAction: { flexGrow: 5 },
  secondaryAction: {
    flexGrow: 1,
    gap: 2,
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: palette.primary,
  },
}));
