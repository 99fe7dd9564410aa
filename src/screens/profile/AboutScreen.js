import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Logo from '../../components/artwork/Logo';
import AppText from '../../components/view/AppText';
import Card from '../../components/view/Card';
import ListCard from '../../components/view/ListCard';
import ListRow from '../../components/view/ListRow';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import ScreenScrollView from '../../components/view/ScreenScrollView';
import useOpenPrivacyPolicy from '../../hooks/useOpenPrivacyPolicy';
import useServices from '../../hooks/useServices';
import { spacing } from '../../styles/layout';

export default function AboutScreen() {
  const { t } = useTranslation();
  const { config } = useServices();
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  return (
    <Screen header={<ScreenHeader title={t('profile.about.title')} />}>
      <ScreenScrollView>
        <Card style={styles.brand}>
          <Logo size={88} />
          <AppText variant="display">{t('common.appName')}</AppText>
          <AppText color="textSecondary">
            {t('profile.about.version', { version: config.appVersion })}
          </AppText>
        </Card>
        <ListCard>
          <ListRow
            role="link"
            title={t('profile.about.privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
        </ListCard>
        <ListCard>
          <ListRow
            title={t('profile.about.map')}
            subtitle={t('profile.about.mapCredits')}
          />
          <ListRow
            title={t('profile.about.design')}
            subtitle={t('profile.about.designCredits')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
});
