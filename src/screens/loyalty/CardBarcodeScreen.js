import { formatInteger } from '@calendula/domain/money.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Logo from '../../components/artwork/Logo';
import useLoyaltyCard from '../../components/loyalty/useLoyaltyCard';
import AppText from '../../components/view/AppText';
import QueryState from '../../components/view/QueryState';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import SkeletonCards from '../../components/view/SkeletonCards';
import { spacing } from '../../styles/layout';
import Barcode from './Barcode';

// Wider modules would exceed the largest size that GS1 allows for retail scanners.
const MAX_BARCODE_WIDTH = 480;

export default function CardBarcodeScreen() {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const query = useLoyaltyCard();

  return (
    <Screen
      background="surface"
      offlineMessage={t('loyalty.offline')}
      header={
        <ScreenHeader title={t('loyalty.cardTitle')} hasCartButton={false} />
      }
    >
      <QueryState
        query={query}
        skeleton={<SkeletonCards heights={[120, 204]} />}
      >
        {card => (
          <ScreenScrollView
            isPadded={false}
            contentContainerStyle={styles.content}
          >
            <View style={styles.section}>
              <Logo size={56} />
              <AppText variant="title" align="center">
                {t('loyalty.barcode.title')}
              </AppText>
              <AppText variant="bodyLarge" color="textSecondary">
                {formatInteger(card.balance)}{' '}
                {t('loyalty.bonusUnit', { count: card.balance })}
              </AppText>
            </View>
            <Barcode
              barcode={card.barcode}
              maxWidth={Math.min(width, MAX_BARCODE_WIDTH)}
              height={180}
              textVariant="title"
            />
            <View style={styles.section}>
              <AppText color="textSecondary" align="center">
                {t('loyalty.barcode.hint')}
              </AppText>
            </View>
          </ScreenScrollView>
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.lg,
  },
  section: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
