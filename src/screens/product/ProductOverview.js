import { formatProductDetails } from '@calendula/domain/productLabels.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AvailabilityBadge from '../../components/product/AvailabilityBadge';
import PrescriptionBadge from '../../components/product/PrescriptionBadge';
import AppText from '../../components/view/AppText';
import Button from '../../components/view/Button';
import Notice from '../../components/view/Notice';
import { spacing } from '../../styles/layout';
import PriceDetails from './PriceDetails';
import ProductFacts from './ProductFacts';
import ProductGallery from './ProductGallery';
import ProductSection from './ProductSection';

const MAX_TITLE_LENGTH = 60;

export default function ProductOverview({ product, pharmacyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = formatProductDetails(product);

  return (
    <ProductSection style={styles.section}>
      <ProductGallery product={product} />
      <View>
        <AppText
          selectable
          variant={
            product.name.length > MAX_TITLE_LENGTH ? 'subtitle' : 'title'
          }
        >
          {product.name}
        </AppText>
        {Boolean(details) && <AppText color="textSecondary">{details}</AppText>}
      </View>
      <View style={styles.badges}>
        <PrescriptionBadge rx={product.rx} />
        <AvailabilityBadge product={product} pharmacyId={pharmacyId} />
      </View>
      <View style={styles.priceRow}>
        <PriceDetails
          product={product}
          pharmacyId={pharmacyId}
          style={styles.price}
        />
        <Button
          variant="secondary"
          size="small"
          icon="calendar-plus"
          label={t('product.addToCalendar')}
          style={styles.calendarButton}
          onPress={() => navigation.navigate('CourseForm', { product })}
        />
      </View>
      {product.rx && (
        <Notice icon="file-document-outline" message={t('product.rxNote')} />
      )}
      {product.pickupOnly && !product.rx && (
        <Notice
          icon="storefront-outline"
          message={t('product.pickupOnlyNote')}
        />
      )}
      <ProductFacts product={product} />
    </ProductSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  // The price takes the free space of a shared row; on a row of its own the button fills it.
  price: { flexGrow: 100, maxWidth: '100%' },
  calendarButton: { flexGrow: 1 },
});
