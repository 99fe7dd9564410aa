import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Presents its skeletons or spinner to a screen reader as one labelled element. */
export default function LoadingRegion({ style, children }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      style={style}
    >
      {children}
    </View>
  );
}
