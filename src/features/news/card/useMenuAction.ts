import type { AccessibilityProps } from 'react-native';

import { openStoryMenu } from '@/features/navigation';
import { useTranslate } from '@/i18n/translate';

/** The screen reader action that stands in for a long press. */
export function useMenuAction(storyId: string): AccessibilityProps {
  const translate = useTranslate();
  return {
    accessibilityActions: [{ name: 'openMenu', label: translate('news.card.more') }],
    onAccessibilityAction: () => openStoryMenu(storyId),
  };
}
