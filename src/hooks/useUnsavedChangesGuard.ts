import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useConfirmDiscard } from '@/components/forms';

import { useServices } from './useServices';

/** While `isDirty`, asks before the user leaves the screen, reloads the page or closes its tab. */
export function useUnsavedChangesGuard(isDirty: boolean): void {
  const navigation = useNavigation();
  const { browser } = useServices();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => (isDirty ? browser?.preventUnload() : undefined), [browser, isDirty]);
}
