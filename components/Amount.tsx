import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { formatYuanDigits, getAmountSign } from '../domain/money';
import { textVariants } from '../theme';
import { AppText, type AppTextProps } from './AppText';

const CURRENCY_SIGN_SCALE = 0.75;

interface AmountProps extends Omit<AppTextProps, 'children' | 'variant'> {
  fen: number;
  variant?: 'display' | 'title' | 'heading' | 'subheading';
  /** Shows "+" before a positive amount. */
  signed?: boolean;
}

/** Money in tabular figures with a smaller ¥. Large variants scale less, so that the longest total stays on one line. */
export function Amount({
  fen,
  variant = 'subheading',
  signed = false,
  style,
  ...textProps
}: AmountProps): ReactElement {
  const styles = useStyles();
  const { fontSize } = textVariants[variant];
  return (
    <AppText
      variant={variant}
      maxFontSizeMultiplier={30 / fontSize}
      style={[styles.figures, style]}
      {...textProps}
    >
      {getAmountSign(fen, signed)}
      <Text style={{ fontSize: fontSize * CURRENCY_SIGN_SCALE }}>¥</Text>
      {formatYuanDigits(fen)}
    </AppText>
  );
}

const useStyles = makeStyles({ figures: { fontVariant: ['tabular-nums'] } });
