import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import PackDrawing from '../artwork/PackDrawing';
import Petals from '../artwork/Petals';
import AppText from '../view/AppText';
import Badge from '../view/Badge';

/** Fills the banner of a promotion whose image is absent, loading or unavailable. */
export default function DefaultBanner({ promotion }) {
  const { t } = useTranslation();
  const { title, maxDiscountPercent } = promotion;

  return (
    <View style={styles.banner}>
      <Petals
        size={180}
        color="accent"
        opacity={0.4}
        centerColor="accentLight"
        style={styles.petals}
      />
      <PackDrawing type="bottle" size={84} style={styles.bottle} />
      <PackDrawing type="box" size={72} style={styles.box} />
      <View style={styles.texts}>
        <AppText
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {title}
        </AppText>
        {maxDiscountPercent > 0 && (
          <Badge
            tone="promo"
            label={t('promotions.maxDiscount', { percent: maxDiscountPercent })}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.accentTintStrong,
  },
  petals: { right: -36, bottom: -44 },
  bottle: { position: 'absolute', right: -8, bottom: spacing.xs },
  box: { position: 'absolute', right: 36, bottom: -4 },
  texts: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: 112 },
});
