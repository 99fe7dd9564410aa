import { StyleSheet, View } from 'react-native';
import useOpeningStatus from '../../hooks/useOpeningStatus';
import { tones } from '../../styles/colors';
import AppText from '../view/AppText';
import Icon from '../view/Icon';

const ICON_SIZE = 18;

export default function OpeningStatus({ pharmacy, style }) {
  const { label, tone, icon } = useOpeningStatus(pharmacy);
  const color = tones[tone].foreground;

  return (
    <View style={[styles.row, style]}>
      <Icon name={icon} size={ICON_SIZE} color={color} />
      <AppText color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
