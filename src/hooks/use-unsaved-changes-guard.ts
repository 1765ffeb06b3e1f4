import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirm } from './device/use-confirm';

const DISCARD_DIALOG = {
  title: 'Discard your changes?',
  message: 'What you entered here isn’t saved yet.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/** Asks before the screen closes with unsaved changes. Call `allowLeaving` after saving, before navigating. */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isLeavingAllowedRef.current) leaveScreen();
    else void confirm(DISCARD_DIALOG, leaveScreen);
  });

  return {
    allowLeaving: () => {
      isLeavingAllowedRef.current = true;
    },
  };
}
