import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirmDiscard } from '@/components/ui/confirmDiscard';

/** Asks for confirmation before the screen closes while `hasUnsavedChanges` is true. */
export function useDiscardGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
