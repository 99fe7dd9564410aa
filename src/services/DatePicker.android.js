import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/**
 * Shows the system dialog while mounted. The library's component is not used:
 * it reopens the dialog, and resets its value, whenever a callback prop changes.
 */
export default function DatePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const handleValueChange = useEffectEvent((event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: true,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
    }),
  );

  useEffect(() => {
    openDialog();

    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
