import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import { typography } from '../../styles/typography';
import AppPressable from '../view/AppPressable';
import AppText from '../view/AppText';
import Icon from '../view/Icon';
import IconButton from '../view/IconButton';
import FilterButton from './FilterButton';

const BORDER_WIDTH = 1;

/** A text input, or with `onPress` a button that looks like one. */
export default function SearchField({
  value,
  label,
  placeholder,
  filterCount,
  onChangeText,
  onPress,
  onScanPress,
  onFilterPress,
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const labelText = label ?? t('common.search.label');
  const placeholderText =
    placeholder ??
    t(
      isNarrow ? 'common.search.shortPlaceholder' : 'common.search.placeholder',
    );

  return (
    <View style={[styles.row, style]}>
      <View style={styles.field}>
        <Icon name="magnify" color="textSecondary" style={styles.searchIcon} />
        {onPress ? (
          <AppPressable
            aria-label={labelText}
            style={styles.control}
            onPress={onPress}
          >
            <AppText
              variant="bodyLarge"
              color="textSecondary"
              numberOfLines={1}
            >
              {placeholderText}
            </AppText>
          </AppPressable>
        ) : (
          <TextInput
            role="searchbox"
            aria-label={labelText}
            value={value}
            placeholder={placeholderText}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.accent}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            style={[styles.control, styles.input]}
            onChangeText={onChangeText}
            {...inputProps}
          />
        )}
        {Boolean(value) && (
          <IconButton
            icon="close-circle"
            iconSize={sizes.iconSmall}
            variant="muted"
            label={t('common.search.clear')}
            style={styles.button}
            onPress={() => onChangeText('')}
          />
        )}
        {onScanPress && (
          <IconButton
            icon="barcode-scan"
            variant="text"
            label={t('common.search.scan')}
            style={styles.button}
            onPress={onScanPress}
          />
        )}
      </View>
      {onFilterPress && (
        <FilterButton filterCount={filterCount} onPress={onFilterPress} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: BORDER_WIDTH,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  searchIcon: { position: 'absolute', left: 10 },
  control: {
    flex: 1,
    justifyContent: 'center',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    marginVertical: -BORDER_WIDTH,
    paddingLeft: 42,
  },
  input: { ...typography.input, paddingVertical: 0, color: colors.text },
  button: { marginVertical: -BORDER_WIDTH },
});
