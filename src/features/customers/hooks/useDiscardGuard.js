import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { guardUnload } from '../../../device/unloadGuard';

/** Holds back every way out of the screen while it has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setHeldAction(data.action);
  });

  useEffect(
    () => (hasUnsavedChanges ? guardUnload() : undefined),
    [hasUnsavedChanges],
  );

  return {
    isAsking: hasUnsavedChanges && heldAction !== null,
    keepEditing: () => setHeldAction(null),
    discard() {
      setHeldAction(null);
      navigation.dispatch(heldAction);
    },
  };
}
