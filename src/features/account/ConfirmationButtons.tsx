import type { ReactNode } from 'react';

import { useTranslate } from '@/i18n/translate';
import { Button, type ButtonProps } from '@/ui/Button';
import { navigateBack } from '@/ui/navigation';

/** A sheet's confirming button, with Cancel under it. */
export function ConfirmationButtons(props: ButtonProps): ReactNode {
  const translate = useTranslate();
  return (
    <>
      <Button {...props} />
      <Button
        variant="plain"
        size="compact"
        label={translate('common.cancel')}
        disabled={props.isBusy}
        onPress={navigateBack}
      />
    </>
  );
}
