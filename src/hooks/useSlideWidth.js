import { useWindowDimensions } from 'react-native';
import { spacing } from '../styles/layout';

const MAX_SLIDE_WIDTH = 420;
const NEXT_SLIDE_VISIBLE_WIDTH = 24;

/** The width of a carousel's slide, which leaves the edge of the next one visible. */
export default function useSlideWidth(slideCount) {
  const { width } = useWindowDimensions();
  const reservedWidth = slideCount === 1 ? 0 : NEXT_SLIDE_VISIBLE_WIDTH;

  return Math.min(width - 2 * spacing.lg - reservedWidth, MAX_SLIDE_WIDTH);
}
