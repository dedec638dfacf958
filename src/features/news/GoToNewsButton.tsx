import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';

import { useTranslate } from '@/i18n/translate';
import { Button } from '@/ui/Button';

export function GoToNewsButton(): ReactNode {
  const translate = useTranslate();
  return (
    <Button
      icon={Newspaper}
      label={translate('common.notFound.action')}
      onPress={() => router.dismissTo('/')}
    />
  );
}
