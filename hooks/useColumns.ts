import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme';

export interface Columns {
  columnCount: number;
  columnWidth: number;
}

/** As many columns of at least `minColumnWidth` as fit the content width at the current font scale. */
export function useColumns(minColumnWidth: number): Columns {
  const { width, fontScale } = useWindowDimensions();
  const availableWidth =
    Math.min(width, sizes.contentWidth) - 2 * spacing.lg + spacing.md;
  const scaledWidth =
    minColumnWidth * Math.max(1, fontScale * 0.75) + spacing.md;
  const columnCount = Math.max(1, Math.floor(availableWidth / scaledWidth));
  return {
    columnCount,
    columnWidth: availableWidth / columnCount - spacing.md,
  };
}
