import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/layout';
import AppPressable from '../view/AppPressable';
import AppText from '../view/AppText';
import Icon from '../view/Icon';
import FieldMessage from './FieldMessage';

export default function Checkbox({ label, isChecked, error, onChange }) {
  return (
    <View>
      <AppPressable
        role="checkbox"
        aria-label={label}
        aria-checked={isChecked}
        style={styles.row}
        onPress={() => onChange(!isChecked)}
      >
        <View
          style={[
            styles.box,
            error && styles.invalid,
            isChecked && styles.checked,
          ]}
        >
          {isChecked && <Icon name="check" size={sizes.iconSmall} />}
        </View>
        <AppText style={styles.label}>{label}</AppText>
      </AppPressable>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  box: {
    width: sizes.icon,
    height: sizes.icon,
    borderWidth: 2,
    borderColor: colors.inputBorder,
    borderRadius: 6,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flex: 1 },
});
