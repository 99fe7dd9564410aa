import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ChipRow from '../../components/view/ChipRow';
import { spacing } from '../../styles/layout';
import ProductSection from './ProductSection';
import VariantCard from './VariantCard';

export default function VariantSection({ variants, pharmacyId }) {
  const { t } = useTranslation();

  return (
    <ProductSection title={t('product.variants')}>
      <ChipRow style={styles.edgeToEdge}>
        {variants.map(variant => (
          <VariantCard
            key={variant.id}
            variant={variant}
            pharmacyId={pharmacyId}
          />
        ))}
      </ChipRow>
    </ProductSection>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -spacing.lg },
});
