import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import ErrorState from '../../components/view/ErrorState';
import LoadingRegion from '../../components/view/LoadingRegion';
import Screen from '../../components/view/Screen';
import ScreenHeader from '../../components/view/ScreenHeader';
import { colors } from '../../styles/colors';
import { screenPadding } from '../../styles/layout';
import ZoomableImage from './ZoomableImage';
import usePhoto from './usePhoto';

export default function PhotoScreen({ route }) {
  const { t } = useTranslation();
  const preview = usePhoto(route.params, 'preview');
  const full = usePhoto(route.params, 'full');
  const uri = full.uri ?? preview.uri;

  return (
    <Screen
      background="black"
      header={
        <ScreenHeader title={t('chat.photo.title')} hasCartButton={false} />
      }
    >
      {uri && <ZoomableImage uri={uri} label={t('chat.photo.title')} />}
      {!uri && !full.error && (
        <LoadingRegion style={[StyleSheet.absoluteFill, styles.progress]}>
          <ActivityIndicator size="large" color={colors.accent} />
        </LoadingRegion>
      )}
      {full.error && (
        <View style={screenPadding}>
          <ErrorState isCompact error={full.error} onRetry={full.refetch} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center' },
});
