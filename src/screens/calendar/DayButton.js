import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppPressable from '../../components/view/AppPressable';
import AppText from '../../components/view/AppText';
import Icon from '../../components/view/Icon';
import { colors } from '../../styles/colors';
import { radii, sizes, spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';

const STATUS_ICON_SIZE = 18;
const STATUS_ICONS = {
  pending: { name: 'circle-outline', color: 'inputBorder' },
  partial: { name: 'circle-slice-4', color: 'accentText' },
  taken: { name: 'check-circle', color: 'success' },
  skipped: { name: 'minus-circle', color: 'neutral' },
  overdue: { name: 'alert-circle', color: 'error' },
};

export default function DayButton({
  date,
  status,
  isToday,
  isSelected,
  hasWeekday = false,
  onPress,
}) {
  const { t } = useTranslation();
  const day = moment(date);
  const icon = STATUS_ICONS[status];
  const dayName = isToday ? t('common.date.today') : day.format('dddd');

  return (
    <AppPressable
      aria-label={`${dayName}, ${day.format('D MMMM')}, ${t(`calendar.day.status.${status}`)}`}
      aria-selected={isSelected}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
      onPress={onPress}
    >
      {hasWeekday && (
        <AppText
          variant="caption"
          color={isSelected ? 'text' : 'textSecondary'}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.weekday}
        >
          {day.format('ddd')}
        </AppText>
      )}
      <AppText
        variant="subtitle"
        weight="black"
        color={isToday && !isSelected ? 'accentText' : 'text'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {day.date()}
      </AppText>
      <View style={styles.status}>
        {icon && (
          <Icon
            name={icon.name}
            size={STATUS_ICON_SIZE}
            color={isSelected ? 'text' : icon.color}
          />
        )}
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignItems: 'center',
    width: sizes.touchTarget,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  today: { backgroundColor: colors.accentTint },
  selected: { backgroundColor: colors.accent },
  weekday: { marginTop: spacing.xxs, textTransform: 'capitalize' },
  status: { height: STATUS_ICON_SIZE, marginVertical: spacing.xxs },
});
