import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/view/AppText';
import ListRow from '../../components/view/ListRow';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import { spacing } from '../../styles/layout';
import AnalogueSection from './AnalogueSection';
import ProductOverview from './ProductOverview';
import ProductSection from './ProductSection';
import StockSection from './StockSection';
import VariantSection from './VariantSection';

/** `page` is the result of useProductPage. */
export default function ProductDetails({ page, pharmacyId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { product, variants } = page;

  return (
    <ScreenScrollView isPadded={false} onRefresh={page.refetchAll}>
      <ProductOverview product={product} pharmacyId={pharmacyId} />
      {variants.length > 0 && (
        <VariantSection variants={variants} pharmacyId={pharmacyId} />
      )}
      <StockSection product={product} stockQuery={page.stockQuery} />
      <AnalogueSection
        product={product}
        pharmacyId={pharmacyId}
        query={page.analoguesQuery}
      />
      {product.description !== null && (
        <ProductSection title={t('product.description')}>
          <AppText selectable variant="bodyLarge">
            {product.description}
          </AppText>
        </ProductSection>
      )}
      <ProductSection style={styles.chat}>
        <ListRow
          icon="chat-processing-outline"
          title={t('product.chat.title')}
          subtitle={t('product.chat.subtitle')}
          onPress={() => navigation.navigate('Chat', { product })}
        />
      </ProductSection>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  chat: { marginBottom: spacing.sm, paddingVertical: spacing.xs },
});
