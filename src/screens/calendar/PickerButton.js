import {
  getLocalDateTime,
  parseLocalDateTime,
} from '@calendula/domain/localTime.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import AppPressable from '../../components/view/AppPressable';
import useServices from '../../hooks/useServices';

/** A pressable that opens the system's `date` or `time` picker. `value` and the picked value are local date-times. */
export default function PickerButton({
  mode,
  value,
  onPick,
  ...pressableProps
}) {
  const { t, i18n } = useTranslation();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handlePress() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(date) {
    setIsOpen(false);
    onPick(getLocalDateTime(date));
  }

  return (
    <>
      <AppPressable onPress={handlePress} {...pressableProps} />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={parseLocalDateTime(value)}
          locale={i18n.language}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={handleConfirm}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
