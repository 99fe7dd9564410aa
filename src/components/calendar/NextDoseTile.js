import { formatRelativeDay } from '@calendula/domain/client/formatDate.js';
import { getDoseStatus, listNextDoses } from '@calendula/domain/doses.js';
import {
  getDatePart,
  getLocalDate,
  getTimePart,
} from '@calendula/domain/localTime.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import useNow from '../../hooks/useNow';
import { selectCalendar } from '../../redux/slices/coursesSlice';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import { formatDose } from '../../utils/formatDose';
import AppText from '../view/AppText';
import Card from '../view/Card';
import Icon from '../view/Icon';

function describeInvitation(t) {
  return {
    caption: t('calendar.title'),
    headline: t('calendar.tile.emptyAction'),
    details: t('calendar.tile.emptyHint'),
    icon: { name: 'calendar-plus', color: 'accentText' },
    routeName: 'CourseForm',
  };
}

function describeDoses(t, [dose, ...otherDoses], now) {
  const today = getLocalDate(now);
  const date = getDatePart(dose.scheduledAt);
  const time = t('calendar.tile.time', { time: getTimePart(dose.scheduledAt) });
  const isToday = date === today;
  const isDue = getDoseStatus(dose, now) === 'due';

  return {
    caption: t(isDue ? 'calendar.tile.dueTitle' : 'calendar.tile.title'),
    headline: isToday ? time : `${formatRelativeDay(date, today)} ${time}`,
    details:
      otherDoses.length > 0
        ? t('calendar.tile.more', {
            title: dose.course.title,
            otherCount: otherDoses.length,
          })
        : formatDose(dose),
    icon: isDue
      ? { name: 'bell-ring', color: 'accentText' }
      : { name: 'pill', color: 'info' },
    routeName: 'Calendar',
    isToday,
    isDue,
  };
}

/** The next dose, which opens the calendar, or without one an invitation to add a course. */
export default function NextDoseTile({ style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const doses = listNextDoses(useSelector(selectCalendar), now);
  const { caption, headline, details, icon, routeName, isToday, isDue } =
    doses.length > 0 ? describeDoses(t, doses, now) : describeInvitation(t);

  return (
    <Card
      aria-label={[caption, headline, details].join(', ')}
      style={[styles.tile, style]}
      onPress={() => navigation.navigate(routeName)}
    >
      <AppText
        variant="caption"
        weight="bold"
        color={isDue ? 'accentText' : 'textSecondary'}
      >
        {caption}
      </AppText>
      <View style={styles.row}>
        <AppText
          variant={isToday ? 'title' : 'subtitle'}
          weight="black"
          adjustsFontSizeToFit
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.headline}
        >
          {headline}
        </AppText>
        <Icon {...icon} />
      </View>
      <AppText variant="caption" numberOfLines={2}>
        {details}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-between', minHeight: 92 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  headline: { flex: 1 },
});
