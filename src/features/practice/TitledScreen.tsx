import type { ReactNode } from 'react';

import { type MessageKey, useTranslate } from '@/i18n/translate';
import { Header } from '@/ui/Header';
import { Screen } from '@/ui/Screen';

interface TitledScreenProps {
  titleKey: MessageKey;
  children: ReactNode;
}

export function TitledScreen({ titleKey, children }: TitledScreenProps): ReactNode {
  const translate = useTranslate();
  return (
    <Screen>
      <Header hasBackButton title={translate(titleKey)} />
      {children}
    </Screen>
  );
}
