import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useDiscardConfirmation } from '../components/ConfirmationProvider';

/** Asks before the screen is removed while `isDirty`. Returns a function that goes back without asking. */
export function useUnsavedChangesGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isGuardSkipped = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (isGuardSkipped.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isGuardSkipped.current = true;
    navigation.goBack();
  }, [navigation]);
}
