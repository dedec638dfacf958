import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalizedText } from '@/core/languages';
import { SpeakButton } from '@/features/speech/SpeakButton';
import { layout } from '@/ui/layout';

interface SpokenLineProps {
  content: LocalizedText;
  /** The label of the play button. */
  label: string;
  children: ReactNode;
}

export function SpokenLine({ content, label, children }: SpokenLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <View style={layout.fill}>{children}</View>
      <SpeakButton
        content={content}
        label={label}
        variant={content.language === 'zh-Hant' ? 'plain' : 'muted'}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin aligns the icon, rather than its touch target, with the card's padding.
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -10 },
});
