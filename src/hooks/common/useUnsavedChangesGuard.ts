import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { unsavedChangesStore } from '@/stores/unsavedChangesStore';

import { useConfirmDiscard } from './useConfirmDiscard';
import { useServices } from './useServices';

/** While `isDirty`, asks before the user leaves the screen, signs out or closes the tab. */
export function useUnsavedChangesGuard(isDirty: boolean): void {
  const navigation = useNavigation();
  const { browser } = useServices();
  const confirmDiscard = useConfirmDiscard();

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  useEffect(() => {
    if (!isDirty) return undefined;
    const allowUnload = browser?.preventUnload();
    unsavedChangesStore.setState((screenCount) => screenCount + 1);
    return () => {
      allowUnload?.();
      unsavedChangesStore.setState((screenCount) => screenCount - 1);
    };
  }, [browser, isDirty]);
}
