import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useServices } from '@/src/contexts/ServicesContext';
import type { ActionResult } from '../data/useAsyncAction';

/** Goes back one render after a success, so that `isClosing` can first release a discard guard. */
export function useCloseOnSuccess() {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const [isClosing, setIsClosing] = useState(false);

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  async function closeOnSuccess(pendingResult: Promise<ActionResult<unknown>>) {
    const { isSuccess } = await pendingResult;
    haptics.playHaptic(isSuccess ? 'success' : 'error');
    if (isSuccess) setIsClosing(true);
  }

  return { isClosing, closeOnSuccess };
}
