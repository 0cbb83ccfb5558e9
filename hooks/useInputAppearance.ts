import { useTheme } from '@rneui/themed';
import { Platform, type TextInputProps } from 'react-native';

/** The `TextInput` props that make the caret, placeholder and keyboard follow the theme. */
export function useInputAppearance(): TextInputProps {
  const { colors, mode } = useTheme().theme;
  return {
    placeholderTextColor: colors.muted,
    keyboardAppearance: mode,
    cursorColor: colors.primary,
    // iOS colours its caret with this. Android would paint the selection opaque.
    selectionColor: Platform.OS === 'ios' ? colors.primary : undefined,
  };
}
