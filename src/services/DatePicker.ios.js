import DateTimePicker from '@react-native-community/datetimepicker';
import { useRef, useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import Button from '../components/view/Button';
import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/layout';

/** The iOS picker is an inline wheel with no buttons, so it is shown in a dialog while mounted. */
export default function DatePicker({
  mode,
  value,
  locale,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const [selectedDate, setSelectedDate] = useState(value);
  const [isVisible, setIsVisible] = useState(true);
  const isConfirmedRef = useRef(false);

  function closeDialog() {
    setIsVisible(false);
  }

  function handleConfirm() {
    isConfirmedRef.current = true;
    closeDialog();
  }

  // Both callbacks unmount the Modal, which iOS must have finished dismissing by then.
  function handleDismiss() {
    if (isConfirmedRef.current) {
      onConfirm(selectedDate);
    } else {
      onCancel();
    }
  }

  return (
    <Modal
      transparent
      animationType="fade"
      visible={isVisible}
      onDismiss={handleDismiss}
    >
      <View style={styles.backdrop} onAccessibilityEscape={closeDialog}>
        <Pressable
          accessible={false}
          onPress={closeDialog}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.dialog}>
          <DateTimePicker
            display="spinner"
            mode={mode}
            value={selectedDate}
            locale={locale}
            onValueChange={(event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={closeDialog}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              onPress={handleConfirm}
              style={styles.action}
            />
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
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: 320,
    alignItems: 'center',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  actions: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  action: { flex: 1 },
});
