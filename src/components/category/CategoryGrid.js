import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../styles/layout';
import QueryState from '../view/QueryState';
import Skeleton from '../view/Skeleton';
import CategoryTile from './CategoryTile';
import { listTopCategories } from './categoryTree';
import { getCategoryArtwork } from './getCategoryArtwork';
import useCategories from './useCategories';

export const MAX_TILE_COUNT = 8;

const TILE_HEIGHT = 120;

function compareCategories(left, right) {
  return (
    getCategoryArtwork(left).sortIndex - getCategoryArtwork(right).sortIndex ||
    right.productCount - left.productCount
  );
}

/** Tiles of the top categories: the illustrated ones, then the largest. */
export default function CategoryGrid() {
  const { query, openCategory } = useCategories();

  const skeleton = Array.from({ length: MAX_TILE_COUNT }, (_, index) => (
    <View key={index} style={styles.cell}>
      <Skeleton height={TILE_HEIGHT} radius={radii.card} />
    </View>
  ));

  return (
    <QueryState
      isCompact
      query={query}
      skeleton={<View style={styles.grid}>{skeleton}</View>}
    >
      {categories => (
        <View style={styles.grid}>
          {listTopCategories(categories)
            .sort(compareCategories)
            .slice(0, MAX_TILE_COUNT)
            .map(category => (
              <CategoryTile
                key={category.id}
                category={category}
                style={styles.cell}
                onPress={() => openCategory(category.id)}
              />
            ))}
        </View>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, width: '40%', minHeight: TILE_HEIGHT },
});
