import moment from 'moment';
import { useRef } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import BrowserButton from './BrowserButton';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const INPUT_STYLE = {
  padding: 12,
  border: '1px solid #909090',
  borderRadius: 8,
  font: '20px Lato-Regular',
};

function formatInputValue(date, mode) {
  return moment(date).format(INPUT_FORMATS[mode]);
}

export default function BrowserDatePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const inputRef = useRef(null);

  function handleConfirm() {
    if (!inputRef.current.reportValidity()) {
      return;
    }

    const { date, time } = {
      date: formatInputValue(value, 'date'),
      time: formatInputValue(value, 'time'),
      [mode]: inputRef.current.value,
    };
    onConfirm(new Date(`${date}T${time}`));
  }

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <input
            ref={inputRef}
            required
            data-testid="date-picker"
            aria-label={mode}
            type={mode}
            defaultValue={formatInputValue(value, mode)}
            style={INPUT_STYLE}
          />
          <View style={styles.actions}>
            <BrowserButton label={cancelLabel} onPress={() => onCancel()} />
            <BrowserButton label={confirmLabel} onPress={handleConfirm} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#00000066',
  },
  dialog: {
    width: 260,
    gap: 8,
    padding: 16,
    borderRadius: 20,
    backgroundColor: '#FFFFFF',
  },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', gap: 8 },
});
