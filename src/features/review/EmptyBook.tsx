import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';

import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';

export function EmptyBook(): ReactNode {
  const translate = useTranslate();
  return (
    <EmptyState
      pose="cheering"
      title={translate('review.nothingPending')}
      message={translate('review.empty.message')}
    >
      <Button
        icon={Newspaper}
        label={translate('review.empty.action')}
        onPress={() => router.replace('/quiz')}
      />
    </EmptyState>
  );
}
