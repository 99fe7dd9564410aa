import { getDoseStatus } from '@calendula/domain/doses.js';
import {
  getDatePart,
  getLocalDate,
  getTimePart,
  parseLocalDateTime,
} from '@calendula/domain/localTime.js';
import { MS_PER_MINUTE } from '@calendula/domain/moscowTime.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppPressable from '../../components/view/AppPressable';
import AppText from '../../components/view/AppText';
import Badge from '../../components/view/Badge';
import IconButton from '../../components/view/IconButton';
import { markDoses } from '../../redux/thunks/courseThunks';
import { sizes, spacing } from '../../styles/layout';
import { formatDose } from '../../utils/formatDose';
import CourseImage from './CourseImage';
import DoseActions from './DoseActions';

const IMAGE_SIZE = 42;
const MINUTES_PER_HOUR = 60;
const STATUS_TONES = {
  upcoming: 'neutral',
  due: 'pending',
  overdue: 'error',
  taken: 'success',
  skipped: 'neutral',
};

function describeStatus(t, { scheduledAt }, status, now) {
  if (status !== 'upcoming' || getDatePart(scheduledAt) !== getLocalDate(now)) {
    return t(`calendar.dose.status.${status}`);
  }

  const minutes = Math.ceil(
    (parseLocalDateTime(scheduledAt) - now) / MS_PER_MINUTE,
  );
  return minutes < MINUTES_PER_HOUR
    ? t('calendar.dose.inMinutes', { minutes })
    : t('calendar.dose.inHours', {
        hours: Math.round(minutes / MINUTES_PER_HOUR),
      });
}

/** A press on a pending dose shows or hides its buttons. */
export default function DoseRow({ dose, now, isExpandedByDefault }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [isExpandedByUser, setIsExpandedByUser] = useState(null);

  const isPending = dose.state === 'pending';
  const isExpanded = isPending && (isExpandedByUser ?? isExpandedByDefault);
  const status = getDoseStatus(dose, now);
  const statusLabel = describeStatus(t, dose, status, now);
  const doseName = `${getTimePart(dose.scheduledAt)}, ${formatDose(dose)}`;

  const Summary = isPending ? AppPressable : View;
  const toggleProps = isPending && {
    'aria-expanded': isExpanded,
    onPress: () => setIsExpandedByUser(!isExpanded),
  };

  function handleMark(state) {
    dispatch(markDoses([dose], state));
  }

  return (
    <View>
      <View style={styles.row}>
        <Summary
          accessible
          aria-label={`${doseName}, ${statusLabel}`}
          style={styles.summary}
          {...toggleProps}
        >
          <CourseImage product={dose.course.product} size={IMAGE_SIZE} />
          <View style={styles.content}>
            <View style={styles.texts}>
              <AppText variant="subtitle" numberOfLines={3}>
                {dose.course.title}
              </AppText>
              {Boolean(dose.amount) && (
                <AppText color="textSecondary">{dose.amount}</AppText>
              )}
            </View>
            <Badge label={statusLabel} tone={STATUS_TONES[status]} />
          </View>
        </Summary>
        {!isPending && (
          <IconButton
            icon="undo"
            iconSize={sizes.iconSmall}
            variant="muted"
            label={`${t('calendar.dose.undo')}: ${doseName}`}
            style={styles.undo}
            onPress={() => handleMark('pending')}
          />
        )}
      </View>
      {isExpanded && <DoseActions doseName={doseName} onMark={handleMark} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  texts: { flexShrink: 1 },
  undo: { marginLeft: -spacing.xs, marginRight: -spacing.md },
});
