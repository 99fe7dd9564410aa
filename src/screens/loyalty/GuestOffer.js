import { BONUS_ACCRUAL_PERCENT } from '@calendula/domain/bonuses.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/view/AppText';
import Button from '../../components/view/Button';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import SectionHeader from '../../components/view/SectionHeader';
import { spacing } from '../../styles/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../styles/typography';
import CardFace from './CardFace';
import ProgramRules from './ProgramRules';

export default function GuestOffer() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenScrollView>
      <CardFace badgeLabel={t('loyalty.guest.badge')}>
        <View style={styles.offer}>
          <AppText
            variant="display"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t('loyalty.guest.title', { percent: BONUS_ACCRUAL_PERCENT })}
          </AppText>
          <AppText variant="bodyLarge">{t('loyalty.guest.message')}</AppText>
        </View>
        <Button
          variant="surface"
          label={t('loyalty.guest.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </CardFace>
      <SectionHeader title={t('loyalty.guest.benefits')} />
      <ProgramRules />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  offer: { gap: spacing.xs, paddingHorizontal: spacing.xs },
});
