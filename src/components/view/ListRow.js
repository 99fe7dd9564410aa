import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/layout';
import AppPressable from './AppPressable';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';

export default function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  hasChevron = true,
  style,
  ...containerProps
}) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? AppPressable : View;

  return (
    <Container style={[styles.row, style]} {...containerProps}>
      {icon && <IconTile icon={icon} tone={tone} />}
      {leading}
      <View style={styles.texts}>
        <AppText variant="subtitle" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText color="textSecondary">{subtitle}</AppText>
        )}
      </View>
      {trailing}
      {isPressable && hasChevron && (
        <Icon
          name="chevron-right"
          size={sizes.iconSmall}
          color="textSecondary"
        />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 10,
  },
  texts: { flex: 1 },
});
