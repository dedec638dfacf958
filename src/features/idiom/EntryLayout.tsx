import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { IdiomSummary } from '@/api/generated/types.gen';
import { Header } from '@/ui/Header';
import { useBottomPadding } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';

import { EntryActions } from './EntryActions';

/** The scroll offset at which the characters have left the screen. */
const TITLE_SCROLL_OFFSET = 90;
const BACKDROP_OVERLAP = 52;
const MAX_OVERSCROLL = 1000;
/** Keeps the note's counter and length warning above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

/** The header and the scrolling body, whose first card overlaps the header's color. */
export function EntryLayout({
  idiom,
  children,
}: {
  idiom: IdiomSummary;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const [hasTitle, setHasTitle] = useState(false);
  return (
    <>
      <Header
        hasBackButton
        style={styles.header}
        actions={
          <>
            {hasTitle && (
              <Text
                role="heading"
                variant="idiom"
                color="onPrimary"
                numberOfLines={1}
                allowFontScaling={false}
                style={styles.title}
              >
                {idiom.text}
              </Text>
            )}
            <EntryActions idiomId={idiom.id} />
          </>
        }
      />
      <View style={styles.body}>
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            setHasTitle(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET)
          }
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          <View style={styles.backdrop} />
          {children}
        </KeyboardAwareScrollView>
      </View>
    </>
  );
}

const useStyles = createStyles((palette) => ({
  header: { zIndex: 1, paddingBottom: spacing.md },
  title: { flexShrink: 1, width: '100%', marginLeft: -spacing.md },
  // The body starts under the header's round corners.
  body: { flex: 1, marginTop: -radius.header },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: radius.header },
  backdrop: {
    position: 'absolute',
    top: -MAX_OVERSCROLL,
    left: 0,
    right: 0,
    height: MAX_OVERSCROLL + radius.header + BACKDROP_OVERLAP,
    borderRadius: radius.header,
    backgroundColor: palette.primary,
  },
}));
