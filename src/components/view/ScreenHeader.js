import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useIsNarrowWindow from '../../hooks/useIsNarrowWindow';
import { colors } from '../../styles/colors';
import { sizes, spacing } from '../../styles/layout';
import AppText from './AppText';
import CartButton from './CartButton';
import IconButton from './IconButton';

/** `children` are drawn under the title row, on the header's background. */
export default function ScreenHeader({
  title,
  subtitle,
  leading,
  trailing,
  hasBackButton = true,
  hasCartButton = true,
  onBack,
  style,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();

  return (
    <View style={[styles.header, { paddingTop: insets.top }, style]}>
      <View style={styles.row}>
        {hasBackButton && (
          <IconButton
            icon="arrow-left"
            label={t('common.back')}
            style={styles.backButton}
            onPress={onBack ?? (() => navigation.goBack())}
          />
        )}
        {leading}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={subtitle || isNarrow ? 'heading' : 'title'}
            numberOfLines={1}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {subtitle}
            </AppText>
          )}
        </View>
        {trailing}
        {hasCartButton && <CartButton />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.surface },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.header,
    paddingHorizontal: spacing.lg,
  },
  backButton: { marginLeft: -spacing.md },
  titles: { flex: 1 },
});
