import { formatPhone } from '@calendula/domain/phone.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Petals from '../../components/artwork/Petals';
import AppText from '../../components/view/AppText';
import Button from '../../components/view/Button';
import Card from '../../components/view/Card';
import Icon from '../../components/view/Icon';
import IconTile from '../../components/view/IconTile';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/layout';

/** `user` is null for a guest. */
export default function AccountCard({ user }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowWindow();

  if (!user) {
    return (
      <Card style={styles.card}>
        <Petals size={170} style={styles.cornerPetals} />
        <AppText variant="title">{t('profile.guest.title')}</AppText>
        <AppText variant="bodyLarge">{t('profile.guest.message')}</AppText>
        <Button
          variant="surface"
          label={t('common.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Card>
    );
  }

  return (
    <Card
      accessibilityHint={t('profile.contact.title')}
      style={[styles.card, styles.row]}
      onPress={() => navigation.navigate('ProfileForm')}
    >
      {!isNarrow && <IconTile isRound icon="account-outline" size={52} />}
      <View style={styles.texts}>
        <AppText variant="title">
          {user.name ?? t('checkout.addContact')}
        </AppText>
        {Boolean(user.phone) && <AppText>{formatPhone(user.phone)}</AppText>}
        <AppText>{user.email}</AppText>
      </View>
      <View style={styles.editMark}>
        <Petals size={130} />
        <Icon name="pencil-outline" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    overflow: 'hidden',
    paddingVertical: spacing.lg,
    backgroundColor: colors.accent,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, zIndex: 1 },
  editMark: { alignItems: 'center', justifyContent: 'center' },
  cornerPetals: { top: -56, right: -48 },
});
