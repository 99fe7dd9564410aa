import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/view/AppText';
import AnalogueNote from './AnalogueNote';
import AnalogueRow from './AnalogueRow';
import ProductSection from './ProductSection';
import SectionState from './SectionState';

const MAX_ROW_COUNT = 4;

export default function AnalogueSection({ product, pharmacyId, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const analogueCount = query.currentData?.length ?? 0;

  const action = analogueCount > MAX_ROW_COUNT && {
    label: t('product.analogues.all', { analogueCount }),
    onPress: () => navigation.navigate('Analogues', { product, pharmacyId }),
  };

  return (
    <ProductSection title={t('product.analogues.title')} action={action}>
      <SectionState query={query}>
        {analogues =>
          analogues.length === 0 ? (
            <AppText color="textSecondary">
              {t('product.analogues.none')}
            </AppText>
          ) : (
            <View aria-label={t('product.analogues.title')} role="group">
              <AnalogueNote product={product} />
              {analogues.slice(0, MAX_ROW_COUNT).map(analogue => (
                <AnalogueRow
                  key={analogue.id}
                  analogue={analogue}
                  referencePriceKopecks={product.finalPriceKopecks}
                  pharmacyId={pharmacyId}
                />
              ))}
            </View>
          )
        }
      </SectionState>
    </ProductSection>
  );
}
