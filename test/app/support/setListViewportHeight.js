import {
  measureFirstChildLayout,
  measureParentSize,
} from '@shopify/flash-list/dist/recyclerview/utils/measureLayout';

/** Sets the size that FlashList's Jest setup mocks. It measures each row as 100 high. */
export function setListViewportHeight(height) {
  const layout = { x: 0, y: 0, width: 400, height };

  measureParentSize.mockReturnValue(layout);
  measureFirstChildLayout.mockReturnValue(layout);
}
