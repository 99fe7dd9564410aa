import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import Button from '../components/view/Button';
import { colors } from '../styles/colors';
import { radii, spacing } from '../styles/layout';

/** The iOS picker is an inline wheel with no buttons, so it is shown in a dialog while mounted. */
export default function DatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  locale,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}) {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <Modal transparent animationType="fade">
      <View style={styles.backdrop} onAccessibilityEscape={() => onCancel()}>
        <Pressable
          accessible={false}
          onPress={() => onCancel()}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.dialog}>
          <DateTimePicker
            display="spinner"
            mode={mode}
            value={selectedDate}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            locale={locale}
            onValueChange={(event, date) => setSelectedDate(date)}
          />
          <View style={styles.actions}>
            <Button
              variant="secondary"
              label={cancelLabel}
              onPress={() => onCancel()}
              style={styles.action}
            />
            <Button
              label={confirmLabel}
              onPress={() => onConfirm(selectedDate)}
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
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg },
  action: { flex: 1 },
});
