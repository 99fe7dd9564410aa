import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOffline } from '../../redux/slices/networkSlice';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/layout';
import AppText from './AppText';
import Icon from './Icon';

export default function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);

  if (!isOffline) {
    return null;
  }

  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-off-outline" size={sizes.iconSmall} color="info" />
      <AppText weight="bold" color="info" style={styles.message}>
        {message ?? t('common.offline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.infoTint,
  },
  message: { flexShrink: 1 },
});
