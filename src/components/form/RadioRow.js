import Icon from '../view/Icon';
import ListRow from '../view/ListRow';

export default function RadioRow({ isSelected, ...rowProps }) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      hasChevron={false}
      leading={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'accentText' : 'inputBorder'}
        />
      }
      {...rowProps}
    />
  );
}
