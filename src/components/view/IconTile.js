import { StyleSheet, View } from 'react-native';
import { colors, tones } from '../../styles/colors';
import { radii } from '../../styles/layout';
import Icon from './Icon';

const ICON_SIZE_RATIO = 0.6;

export default function IconTile({
  icon,
  tone = 'accent',
  size = 40,
  isRound = false,
  style,
}) {
  const { foreground, background } = tones[tone];

  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon
        name={icon}
        size={Math.round(size * ICON_SIZE_RATIO)}
        color={foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
  },
  round: { borderRadius: radii.round },
});
