import { screen } from '@testing-library/react-native';

const ADD_BUTTON_PATTERN = /^В корзину: /;

// FlashList reuses cells, so their order in the tree is not their order on the screen.
function getCellIndex(element) {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the names of the visible product rows that are not in the cart, top to bottom. */
export function listRowNames() {
  return screen
    .queryAllByLabelText(ADD_BUTTON_PATTERN)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map(button =>
      button.props.accessibilityLabel.replace(ADD_BUTTON_PATTERN, ''),
    );
}
