import { useState } from 'react';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';

/** Holds back navigation away from a form with unsaved input. Returns `DiscardSheet`'s props. */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  function onDiscard() {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return { isVisible: blockedAction !== null, onDiscard, onCancel: () => setBlockedAction(null) };
}
