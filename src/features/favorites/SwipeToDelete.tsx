import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { createStyles } from '@/ui/theme';
import { radius, spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

interface SwipeToDeleteProps {
  label: string;
  deleteLabel: string;
  onPress: () => void;
  onDelete: () => void;
  /** A control of its own, which must lie outside the row's button for screen readers to reach it. */
  accessory: ReactNode;
  children: ReactNode;
}

/** A pressable card that reveals a delete button when swiped left. */
export function SwipeToDelete({
  label,
  deleteLabel,
  onPress,
  onDelete,
  accessory,
  children,
}: SwipeToDeleteProps): ReactNode {
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={[styles.container, isSwiped && styles.swipedContainer]}
      childrenContainerStyle={styles.card}
      renderRightActions={() => (
        <View aria-hidden={!isSwiped}>
          <Touchable
            label={deleteLabel}
            onPress={onDelete}
            style={[layout.center, styles.deleteButton]}
          >
            <Icon icon={Trash} color="onAccent" size={24} />
          </Touchable>
        </View>
      )}
    >
      <Touchable
        label={label}
        disabled={isSwiped}
        onPress={onPress}
        accessibilityActions={[{ name: 'delete', label: deleteLabel }]}
        onAccessibilityAction={onDelete}
        style={styles.content}
      >
        {children}
      </Touchable>
      {accessory}
    </Swipeable>
  );
}

const useStyles = createStyles((palette) => ({
  container: { borderRadius: radius.card },
  swipedContainer: { backgroundColor: palette.accent },
  card: { borderRadius: radius.card, backgroundColor: palette.surface },
  content: { gap: spacing.xs, padding: spacing.lg },
  deleteButton: { flex: 1, width: 84 },
}));
