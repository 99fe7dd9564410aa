import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import PackDrawing from '../artwork/PackDrawing';
import AppText from '../view/AppText';
import Card from '../view/Card';
import IconTile from '../view/IconTile';
import { formatProductCount } from './formatProductCount';
import { getCategoryArtwork } from './getCategoryArtwork';

const CIRCLE_SIZE = 104;
const DRAWING_SIZE = 68;

export default function CategoryTile({ category, style, onPress }) {
  const { t } = useTranslation();
  const { icon, tone, tint, packType } = getCategoryArtwork(category);

  return (
    <Card
      aria-label={category.name}
      style={[styles.tile, style]}
      onPress={onPress}
    >
      <View style={[styles.circle, { backgroundColor: tint }]} />
      <PackDrawing type={packType} size={DRAWING_SIZE} style={styles.drawing} />
      {icon && <IconTile icon={icon} tone={tone} style={styles.icon} />}
      <AppText weight="bold" numberOfLines={3}>
        {category.name}
      </AppText>
      {!icon && (
        <AppText variant="caption" color="textSecondary">
          {formatProductCount(t, category.productCount)}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingTop: DRAWING_SIZE + spacing.xs,
    paddingRight: spacing.xxs,
    paddingLeft: spacing.md,
  },
  circle: {
    position: 'absolute',
    top: -28,
    right: -20,
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    borderRadius: radii.round,
  },
  drawing: { position: 'absolute', top: spacing.xs, right: spacing.xs },
  icon: { position: 'absolute', top: spacing.md, left: spacing.md },
});
