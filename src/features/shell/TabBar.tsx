import { useIsFocused } from 'expo-router';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Newspaper from 'lucide-react-native/icons/newspaper';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Star from 'lucide-react-native/icons/star';
import Trees from 'lucide-react-native/icons/trees';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { createStyles } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { Touchable } from '@/ui/Touchable';

export const TABS = [
  { routeName: 'index', labelKey: 'common.tabs.news', icon: Newspaper },
  { routeName: 'practice', labelKey: 'common.tabs.practice', icon: Puzzle },
  { routeName: 'park', labelKey: 'common.tabs.park', icon: Trees },
  { routeName: 'favorites', labelKey: 'common.tabs.favorites', icon: Star },
  { routeName: 'me', labelKey: 'common.tabs.me', icon: UserRound },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const translate = useTranslate();
  const isFocused = useIsFocused();

  function selectTab(routeName: string): void {
    const target = state.routes.find((route) => route.name === routeName)?.key;
    // `useScrollToTop` listens for this event.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(routeName);
  }

  return (
    <View
      role="tablist"
      aria-hidden={!isFocused}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.map(({ routeName, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === routeName;
        const color = isSelected ? 'link' : 'textMuted';
        return (
          <Touchable
            key={routeName}
            role="tab"
            aria-selected={isSelected}
            label={translate(labelKey)}
            onPress={() => selectTab(routeName)}
            style={styles.tab}
          >
            <View style={[layout.center, styles.indicator, isSelected && styles.selected]}>
              <Icon icon={icon} color={color} />
            </View>
            <Text
              variant="label"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
              style={styles.label}
            >
              {translate(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: { flexDirection: 'row', paddingTop: spacing.sm, backgroundColor: palette.surface },
  tab: { flex: 1, alignItems: 'center' },
  indicator: { width: 54, height: 30, borderRadius: 15, backgroundColor: palette.surface },
  selected: { backgroundColor: palette.primarySurface },
  label: { fontSize: 11.5 },
}));
