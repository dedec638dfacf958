import type { ReactNode } from 'react';

import { Text, type TextProps } from '@/ui/Text';

/** A nickname can be in any script, so the system font sets it, as it does the Chinese interface. */
export function NicknameText(props: TextProps): ReactNode {
  return <Text variant="bodyBold" language="zh-Hant" {...props} />;
}
