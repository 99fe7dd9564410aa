import { ONE_TIME_CODE_LENGTH } from '@calendula/domain/schemas/auth.js';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import AppText from '../view/AppText';
import FieldMessage from './FieldMessage';

/** Calls `onComplete(code)` when the last digit is typed or pasted. */
export default function CodeField({
  label,
  value,
  error,
  onChangeText,
  onComplete,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);

  // maxLength is not set, because it would truncate pasted text before separators are removed.
  function handleChangeText(text) {
    const code = text.replace(/\D/g, '').slice(0, ONE_TIME_CODE_LENGTH);
    onChangeText(code);

    if (code.length === ONE_TIME_CODE_LENGTH && code !== value) {
      onComplete?.(code);
    }
  }

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: ONE_TIME_CODE_LENGTH }, (_, index) => {
            const isActive = isFocused && index === value.length;

            return (
              <View
                key={index}
                style={[
                  styles.box,
                  error && styles.invalid,
                  isActive && styles.active,
                ]}
              >
                {isActive ? (
                  <View style={styles.caret} />
                ) : (
                  <AppText variant="title">{value[index]}</AppText>
                )}
              </View>
            );
          })}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...inputProps}
        />
      </View>
      <FieldMessage error={error} align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'stretch', gap: spacing.xs },
  boxes: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    maxWidth: 50,
    minHeight: sizes.textField,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  active: {
    borderWidth: 2,
    borderColor: colors.accentText,
    backgroundColor: colors.accentTint,
  },
  caret: { width: 2, height: 24, backgroundColor: colors.accentText },
  // iOS sends no touches, and so offers no Paste menu, to a view with an opacity under 0.01.
  // Android offers none with caretHidden, so the opacity hides the caret too.
  input: { opacity: 0.02, color: colors.transparent },
});
