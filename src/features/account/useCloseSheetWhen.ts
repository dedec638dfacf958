import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { navigateBack } from '@/ui/navigation';

/** Closes a sheet that has done its job, or that a link opened in the wrong account state. */
export function useCloseSheetWhen(shouldClose: boolean): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldClose && isFocused) navigateBack();
  }, [shouldClose, isFocused]);
}
