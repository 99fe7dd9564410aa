import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import AppText from '../../components/view/AppText';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';

const FRAME_WIDTH = 260;
const FRAME_HEIGHT = 160;
const CORNERS_PATH = 'M2 32V2h30M228 2h30v30M258 128v30h-30M32 158H2v-30';

/** Dims the camera image around a frame. `children` are drawn under the frame. */
export default function Viewfinder({ hasHint, children }) {
  const { t } = useTranslation();

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={[styles.mask, styles.centered]}>
        {hasHint && (
          <AppText color="textInverse" align="center" style={styles.hint}>
            {t('scanner.hint')}
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.frameRow}>
        <View style={styles.mask} />
        <Svg width={FRAME_WIDTH} height={FRAME_HEIGHT}>
          <Path
            d={CORNERS_PATH}
            fill="none"
            stroke={colors.accent}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
        <View style={styles.mask} />
      </View>
      <View style={[styles.mask, styles.centered]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  mask: { flex: 1, backgroundColor: colors.backdrop },
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
  // The second layer of backdrop keeps the text readable over a white pack.
  hint: {
    maxWidth: 300,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.backdrop,
  },
  frameRow: { flexDirection: 'row', pointerEvents: 'none' },
});
