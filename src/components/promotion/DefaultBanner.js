import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';
import Petals from '../artwork/Petals';
import AppText from '../view/AppText';
import Badge from '../view/Badge';
import Icon from '../view/Icon';

const ARTWORK_SIZE = 168;

/** Fills the banner of a promotion whose image is absent, loading or unavailable. */
export default function DefaultBanner({ promotion }) {
  const { t } = useTranslation();
  const { title, personal, maxDiscountPercent } = promotion;

  return (
    <View style={styles.banner}>
      <View style={styles.artwork}>
        <Petals
          size={ARTWORK_SIZE}
          color="accent"
          opacity={0.5}
          centerColor="surface"
          centerRadius={20}
          style={styles.petals}
        />
        <Icon
          name={personal ? 'gift-outline' : 'sale-outline'}
          size={40}
          color="accentText"
        />
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" numberOfLines={2} allowFontScaling={false}>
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
  artwork: {
    position: 'absolute',
    right: -24,
    alignItems: 'center',
    justifyContent: 'center',
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
  },
  petals: { top: 0, left: 0 },
  texts: { gap: spacing.sm, paddingLeft: spacing.lg, paddingRight: 104 },
});
