import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors } from '../../styles/colors';

const PETAL_COUNT = 14;
const PETAL_PATH =
  'M0-8C-5-16-8.2-28-7.6-39Q-7.2-46.5-3.4-47Q0-51.5 3.4-47Q7.2-46.5 7.6-39C8.2-28 5-16 0-8Z';
const PETAL_ANGLES_DEGREES = Array.from(
  { length: PETAL_COUNT },
  (_, index) => (index * 360) / PETAL_COUNT,
);

/**
 * The logo's silhouette as an absolutely positioned decoration; `style` gives its offsets.
 * `centerRadius` is a percentage of `size`.
 */
export default function Petals({
  size,
  color = 'surface',
  opacity = 0.25,
  centerColor = 'accent',
  centerRadius = 16,
  style,
}) {
  return (
    <View aria-hidden style={[styles.decoration, style]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <G fill={colors[color]} opacity={opacity}>
          {PETAL_ANGLES_DEGREES.map(angle => (
            <Path key={angle} d={PETAL_PATH} transform={`rotate(${angle})`} />
          ))}
        </G>
        <Circle r={centerRadius} fill={colors[centerColor]} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  decoration: { position: 'absolute', pointerEvents: 'none' },
});
