import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  getCategoryPath,
  listChildCategories,
} from '../../components/category/categoryTree';
import useCategories from '../../components/category/useCategories';
import RadioRow from '../../components/form/RadioRow';
import Icon from '../../components/view/Icon';
import QueryState from '../../components/view/QueryState';
import { sizes, spacing } from '../../styles/layout';

/** Flattens the tree. A category is expanded if it is in `selectedPath` or has no siblings. */
function listOptions(categories, selectedPath, parentId = null, depth = 0) {
  const siblings = listChildCategories(categories, parentId);

  return siblings.flatMap(({ id, name }) => {
    const isExpanded = selectedPath.includes(id) || siblings.length === 1;
    const isCollapsed =
      !isExpanded && listChildCategories(categories, id).length > 0;
    const descendants = isExpanded
      ? listOptions(categories, selectedPath, id, depth + 1)
      : [];

    return [{ id, name, depth, isCollapsed }, ...descendants];
  });
}

/** `onDone` is called after a choice that has no subcategories left to reveal. */
export default function CategoryOptions({ filters, onDone }) {
  const { t } = useTranslation();
  const { query, categories } = useCategories();
  const { categoryId } = filters.values;

  const options = [
    {
      id: null,
      name: t('catalog.allCategories'),
      depth: 0,
      isCollapsed: false,
    },
    ...listOptions(categories, getCategoryPath(categories, categoryId)),
  ];

  function selectOption({ id, isCollapsed }) {
    filters.changeValues({ categoryId: id });
    if (!isCollapsed) {
      onDone();
    }
  }

  return (
    <QueryState isCompact query={query}>
      {() => (
        <View role="radiogroup">
          {options.map(option => (
            <RadioRow
              key={option.id}
              title={option.name}
              isSelected={option.id === categoryId}
              trailing={
                option.isCollapsed && (
                  <Icon
                    name="chevron-down"
                    size={sizes.iconSmall}
                    color="textSecondary"
                  />
                )
              }
              style={{ paddingLeft: option.depth * spacing.xl }}
              onPress={() => selectOption(option)}
            />
          ))}
        </View>
      )}
    </QueryState>
  );
}
