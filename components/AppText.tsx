import { useMemo, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { useColors } from '../hooks/useColors';
import { textVariants, type ColorName, type TextVariant } from '../theme';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const variantStyle = useMemo(
    () => ({
      ...textVariants[variant],
      color: colors[color],
      textAlign: align,
    }),
    [variant, colors, color, align],
  );
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[variantStyle, style]}
      {...textProps}
    />
  );
}
