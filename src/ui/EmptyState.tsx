import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTranslate } from '@/i18n/translate';

import { Button, type ButtonProps } from './Button';
import { Landscape } from './mascots/Landscape';
import { Magpie, type MascotPose } from './mascots/Magpie';
import { ScreenBody } from './Screen';
import { Text } from './Text';
import { spacing } from './tokens';

const MIN_PICTURE_HEIGHT = 72;
const MAX_PICTURE_HEIGHT = 220;
/** The header, the tab bar, the text and the buttons, at the default text size. */
const RESERVED_HEIGHT = 500;

interface EmptyStateProps {
  pose?: MascotPose;
  title: string;
  message: string;
  /** The action's button, and optionally a secondary one. */
  children?: ReactNode;
}

/** Fills a screen under its header for the empty, error and offline states. It scrolls itself. */
export function EmptyState({ pose, title, message, children }: EmptyStateProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const freeHeight = height - RESERVED_HEIGHT * fontScale;
  const pictureHeight = Math.min(MAX_PICTURE_HEIGHT, Math.max(MIN_PICTURE_HEIGHT, freeHeight));
  return (
    <ScreenBody contentContainerStyle={styles.body}>
      <Landscape style={[styles.picture, { height: pictureHeight }]}>
        <Magpie pose={pose} size={pictureHeight * 0.76} />
      </Landscape>
      <View style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children}
    </ScreenBody>
  );
}

export function RetryButton(props: Omit<ButtonProps, 'label' | 'icon'>): ReactNode {
  const translate = useTranslate();
  return <Button icon={RotateCw} label={translate('common.retry')} {...props} />;
}

const styles = StyleSheet.create({
  body: { justifyContent: 'center' },
  picture: { alignItems: 'center', justifyContent: 'flex-end', paddingBottom: spacing.sm },
  text: { gap: spacing.sm, paddingVertical: spacing.xs },
});
