import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/**
 * The state of a BottomSheet, which takes `sheetProps`. An action that navigates, unmounts the
 * sheet or opens a picker goes to `closeAndRun`, which defers it until the sheet is hidden.
 */
export default function useSheet(isInitiallyVisible = false) {
  const [isVisible, setIsVisible] = useState(isInitiallyVisible);
  const pendingActionRef = useRef(null);

  // A pressed notification opens its screen under any sheet that stays visible.
  useFocusEffect(useCallback(() => () => setIsVisible(false), []));

  function openSheet() {
    Keyboard.dismiss();
    setIsVisible(true);
  }

  function closeSheet() {
    setIsVisible(false);
  }

  function closeAndRun(action) {
    pendingActionRef.current = action;
    closeSheet();
  }

  function handleHidden() {
    const action = pendingActionRef.current;

    pendingActionRef.current = null;
    action?.();
  }

  return {
    sheetProps: { isVisible, onClose: closeSheet, onHidden: handleHidden },
    openSheet,
    closeSheet,
    closeAndRun,
  };
}
