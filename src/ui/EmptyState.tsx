import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslate } from '@/i18n/translate';

import { Button, type ButtonProps } from './Button';
import { Landscape } from './mascots/Landscape';
import { Magpie, type MascotPose } from './mascots/Magpie';
import { ScreenBody } from './Screen';
import { Text } from './Text';
import { spacing } from './tokens';

const MIN_PICTURE_HEIGHT = 72;
const MAX_PICTURE_HEIGHT = 220;

interface EmptyStateProps {
  pose?: MascotPose;
  title: string;
  message: string;
  /** The action's button, and optionally a secondary one. */
  children?: ReactNode;
}

/** Fills a screen under its header for the empty, error and offline states. It scrolls itself. */
export function EmptyState({ pose, title, message, children }: EmptyStateProps): ReactNode {
  const [pictureHeight, setPictureHeight] = useState(0);
  return (
    <ScreenBody contentContainerStyle={styles.body}>
      <Landscape
        style={styles.picture}
        onLayout={({ nativeEvent }) => setPictureHeight(nativeEvent.layout.height)}
      >
        <View style={styles.mascot}>
          <Magpie pose={pose} size={pictureHeight * 0.76} />
        </View>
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
  // The picture takes the height that the text and the buttons leave.
  picture: {
    flexGrow: 1,
    alignItems: 'center',
    minHeight: MIN_PICTURE_HEIGHT,
    maxHeight: MAX_PICTURE_HEIGHT,
  },
  mascot: { position: 'absolute', bottom: spacing.sm },
  text: { gap: spacing.sm, paddingVertical: spacing.xs },
});
