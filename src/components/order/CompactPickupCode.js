import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../view/AppText';

export default function CompactPickupCode({ code }) {
  const { t } = useTranslation();

  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="right">
        {t('orders.code')}
      </AppText>
      <AppText variant="title">{code}</AppText>
    </View>
  );
}
