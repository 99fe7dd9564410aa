import { useState } from 'react';
import { StyleSheet, TextInput, View, useWindowDimensions } from 'react-native';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import { typography } from '../../styles/typography';
import AppText from '../view/AppText';
import FieldMessage from './FieldMessage';

const VERTICAL_PADDING = 7;

/** Other props, `ref` included, go to the TextInput. */
export default function TextField({
  label,
  value,
  error,
  hint,
  placeholder,
  multiline = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);

  const isLabelRaised = isFocused || multiline || Boolean(value);
  const paddingTop =
    VERTICAL_PADDING + typography.caption.lineHeight * fontScale;

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={style}>
      <View
        style={[
          styles.field,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
      >
        <AppText
          aria-hidden
          variant={isLabelRaised ? 'caption' : 'bodyLarge'}
          color={isFocused ? 'accentText' : 'textSecondary'}
          numberOfLines={1}
          style={[styles.label, isLabelRaised && styles.raisedLabel]}
        >
          {label}
        </AppText>
        <TextInput
          aria-label={label}
          value={value}
          multiline={multiline}
          placeholder={isLabelRaised ? placeholder : undefined}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          style={[styles.input, multiline && styles.multiline, { paddingTop }]}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    justifyContent: 'center',
    minHeight: sizes.textField,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accentText },
  invalid: { borderColor: colors.error },
  label: { position: 'absolute', right: spacing.lg, left: spacing.lg },
  raisedLabel: { top: VERTICAL_PADDING },
  input: {
    ...typography.input,
    flexGrow: 1,
    zIndex: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: VERTICAL_PADDING,
    color: colors.text,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
