import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import AppPressable from '../../components/view/AppPressable';
import AppText from '../../components/view/AppText';
import Icon from '../../components/view/Icon';
import Skeleton from '../../components/view/Skeleton';
import { colors } from '../../styles/colors';
import { radii, spacing } from '../../styles/layout';
import usePhoto from './usePhoto';

const MIN_ASPECT_RATIO = 0.8;
const MAX_ASPECT_RATIO = 2;

function calculateAspectRatio({ width, height }) {
  return Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
}

export default function MessagePhoto({
  message: { image, attachment, attachmentSize },
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { uri, error, refetch } = usePhoto({ image, attachment }, 'preview');
  const frameStyle = [
    styles.frame,
    { aspectRatio: calculateAspectRatio(image ?? attachmentSize) },
  ];

  if (error) {
    return (
      <AppPressable
        style={[frameStyle, styles.error]}
        onPress={() => refetch()}
      >
        <Icon name="image-refresh-outline" color="textSecondary" />
        <AppText color="textSecondary" align="center">
          {t('chat.photo.reload')}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <AppPressable
      aria-label={t('chat.photo.open')}
      aria-busy={!uri}
      style={frameStyle}
      onPress={() => navigation.navigate('ChatPhoto', { image, attachment })}
    >
      {uri ? (
        <Image source={{ uri }} style={StyleSheet.absoluteFill} />
      ) : (
        <Skeleton height="100%" />
      )}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.neutralTint,
  },
  error: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.md,
  },
});
