import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import ConfirmSheet from './ConfirmSheet';

/** Asks before its screen is closed while `hasChanges`. The other props are ConfirmSheet's texts. */
export default function DiscardChangesSheet({ hasChanges, ...textProps }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  function handleConfirm() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isDestructive
      isVisible={blockedAction !== null}
      onConfirm={blockedAction ? handleConfirm : undefined}
      onClose={() => setBlockedAction(null)}
      {...textProps}
    />
  );
}
