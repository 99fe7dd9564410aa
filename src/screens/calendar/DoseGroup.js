import { getDoseStatus } from '@calendula/domain/doses.js';
import { getTimePart } from '@calendula/domain/localTime.js';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import ListCard from '../../components/view/ListCard';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import DoseRow from './DoseRow';

const DEFAULT_COLORS = { time: 'textSecondary', border: 'surface' };
const STATUS_COLORS = {
  due: { time: 'accentText', border: 'accent' },
  overdue: { time: 'error', border: 'error' },
};

/** The doses of one minute. With `isActionable` its pending doses show their buttons. */
export default function DoseGroup({ doses, now, isActionable }) {
  const pendingDose = doses.find(dose => dose.state === 'pending');
  const status = getDoseStatus(pendingDose ?? doses[0], now);
  const { time, border } = STATUS_COLORS[status] ?? DEFAULT_COLORS;

  return (
    <View style={styles.group}>
      <AppText aria-hidden weight="bold" color={time} style={styles.time}>
        {getTimePart(doses[0].scheduledAt)}
      </AppText>
      <ListCard style={[styles.card, { borderColor: colors[border] }]}>
        {doses.map(dose => (
          <DoseRow
            key={dose.courseId}
            dose={dose}
            now={now}
            isExpandedByDefault={isActionable && dose.state === 'pending'}
          />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: spacing.sm },
  time: { marginTop: 20, fontVariant: ['tabular-nums'] },
  card: { flex: 1, paddingHorizontal: spacing.md, borderWidth: 1 },
});
