import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';

interface BoardActionsProps {
  /** On a short screen the actions sit in the header, which leaves the board its full width. */
  isInHeader: boolean;
  isWordFinished: boolean;
  canCheck: boolean;
  onReveal: () => void;
  onCheck: () => void;
  onNext: () => void;
}

export function BoardActions({
  isInHeader,
  isWordFinished,
  canCheck,
  onReveal,
  onCheck,
  onNext,
}: BoardActionsProps): ReactNode {
  const translate = useTranslate();
  const revealAction = {
    icon: Eye,
    label: translate('crossword.reveal'),
    disabled: isWordFinished,
    onPress: onReveal,
  };
  const mainAction =
    isWordFinished && !canCheck
      ? { label: translate('crossword.next'), onPress: onNext }
      : { label: translate('crossword.check'), disabled: !canCheck, onPress: onCheck };
  return isInHeader ? (
    <View style={layout.row}>
      <IconButton variant="header" {...revealAction} />
      <Button size="compact" {...mainAction} />
    </View>
  ) : (
    <View style={layout.row}>
      <Button variant="surface" {...revealAction} />
      <Button style={layout.fill} {...mainAction} />
    </View>
  );
}
