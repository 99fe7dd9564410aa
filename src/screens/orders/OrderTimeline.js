import { formatRelativeDateTime } from '@calendula/domain/client/formatDate.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import Card from '../../components/view/Card';
import Icon from '../../components/view/Icon';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import { listTimelineSteps } from './listTimelineSteps';

const MARKER_SIZE = 24;
const MARKER_ICONS = {
  passed: { name: 'check', size: 16, color: 'textInverse' },
  failed: { name: 'close', size: 16, color: 'textInverse' },
  current: { name: 'circle', size: 10, color: 'text' },
};

export default function OrderTimeline({ order, now }) {
  const { t } = useTranslation();
  const steps = listTimelineSteps(order);
  const isNarrow = useIsNarrowWindow();

  return (
    <Card>
      {steps.map(({ status, createdAt, state }, index) => {
        const isLast = index === steps.length - 1;

        return (
          <View accessible key={status} style={styles.step}>
            <View style={styles.track}>
              <View style={[styles.marker, styles[state]]}>
                {state !== 'upcoming' && <Icon {...MARKER_ICONS[state]} />}
              </View>
              {!isLast && (
                <View
                  style={[
                    styles.connector,
                    state === 'passed' && styles.passed,
                  ]}
                />
              )}
            </View>
            <View
              style={[
                styles.texts,
                !isNarrow && styles.inline,
                !isLast && styles.spaced,
              ]}
            >
              <AppText
                weight={state === 'current' ? 'bold' : 'regular'}
                color={createdAt ? 'text' : 'textSecondary'}
              >
                {t(`orders.statuses.${status}`)}
              </AppText>
              {Boolean(createdAt) && (
                <AppText color="textSecondary">
                  {formatRelativeDateTime(createdAt, now)}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: radii.round,
  },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  passed: { backgroundColor: colors.success },
  failed: { backgroundColor: colors.error },
  current: { backgroundColor: colors.accent },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  texts: { flex: 1, paddingTop: spacing.xxs },
  inline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  spaced: { paddingBottom: spacing.lg },
});
