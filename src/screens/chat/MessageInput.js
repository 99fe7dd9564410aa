import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  StyleSheet,
  Text,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { typography } from '../../styles/typography';

// Leaves room for the keyboard and the draft's attachments on the smallest phones.
const MAX_WINDOW_HEIGHT_RATIO = 0.16;

export default function MessageInput({ value, onChangeText }) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;

  // An invisible copy of the text sets the field's height. Its trailing space counts an empty last line.
  return (
    <View style={[styles.field, { maxHeight }]}>
      <Text aria-hidden style={[styles.text, styles.sizer]}>{`${value} `}</Text>
      <TextInput
        multiline
        aria-label={t('chat.composer.label')}
        value={value}
        placeholder={t('chat.composer.label')}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        style={[
          StyleSheet.absoluteFill,
          styles.text,
          isFocused && styles.focused,
        ]}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, overflow: 'hidden' },
  focused: { borderColor: colors.accentText },
  text: {
    ...typography.bodyLarge,
    paddingTop: 10,
    paddingBottom: 10,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    color: colors.text,
    textAlignVertical: 'top',
  },
  sizer: { opacity: 0 },
});
