import { encodeEan13, formatEan13 } from '@calendula/domain/ean13.js';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../components/view/AppText';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';

// GS1 requires 11 light modules before the symbol and 7 after it; equal zones keep it centered.
const QUIET_ZONE = '0'.repeat(11);

function createBarsPath(modules) {
  return [...modules.matchAll(/1+/g)]
    .map(({ 0: bar, index }) => `M${index} 0h${bar.length}v1H${index}z`)
    .join('');
}

/** An EAN-13 symbol with its quiet zones and digits. Its parent must be white. */
export default function Barcode({ barcode, maxWidth, height, textVariant }) {
  const modules = QUIET_ZONE + encodeEan13(barcode) + QUIET_ZONE;

  // A whole number of device pixels per module keeps the edges of the bars sharp.
  const pixelRatio = PixelRatio.get();
  const moduleWidth =
    Math.floor((maxWidth * pixelRatio) / modules.length) / pixelRatio;

  return (
    <View style={styles.barcode}>
      <Svg
        width={moduleWidth * modules.length}
        height={height}
        viewBox={`0 0 ${modules.length} 1`}
        preserveAspectRatio="none"
      >
        <Path d={createBarsPath(modules)} fill={colors.black} />
      </Svg>
      <AppText
        variant={textVariant}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.digits}
      >
        {formatEan13(barcode)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  barcode: { alignItems: 'center', gap: spacing.xxs },
  digits: { letterSpacing: 2 },
});
