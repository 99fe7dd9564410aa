import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../view/Icon';

export default function FavoriteMark({ size }) {
  const { t } = useTranslation();

  return (
    <View role="img" aria-label={t('pharmacies.favorite.badge')}>
      <Icon name="heart" size={size} color="accentText" />
    </View>
  );
}
