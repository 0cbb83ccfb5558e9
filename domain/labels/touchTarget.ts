import type { Box } from './layout';

/**
 * Returns the whole dots to add above and below `box` so that its touch target is `minSide` dots high.
 * The target stops halfway to each of `otherBoxes`, so a touch always takes the nearest one.
 */
export function getTouchPadding(
  box: Box,
  otherBoxes: readonly Box[],
  minSide: number,
): number {
  const getRight = ({ x, width }: Box): number => x + Math.max(width, minSide);
  const halfGaps = otherBoxes
    .filter(other => other.x < getRight(box) && box.x < getRight(other))
    .map(other =>
      Math.max(other.y - box.y - box.height, box.y - other.y - other.height),
    )
    .map(gap => Math.floor(gap / 2));
  return Math.max(
    0,
    Math.min(Math.ceil((minSide - box.height) / 2), ...halfGaps),
  );
}
