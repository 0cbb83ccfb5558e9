import { useTheme } from '@rneui/themed';
import type { Palette } from '../theme';

export function useColors(): Palette {
  return useTheme().theme.colors;
}
