import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useColors } from '../hooks/useColors';
import { layout } from '../styles/layout';
import { radii, sizes, spacing, type ColorName } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

const FOREGROUND_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'primary',
  destructive: 'error',
  link: 'primary',
};

export interface ButtonProps {
  title: string;
  onPress(): void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 pt high in place of 50. */
  compact?: boolean;
  /** Takes its share of a `layout.buttonRow`. */
  grow?: boolean;
  disabled?: boolean;
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  title,
  onPress,
  variant = 'primary',
  icon,
  compact = false,
  grow = false,
  disabled = false,
  loading = false,
  accessibilityLabel,
  style,
  testID,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const foreground = FOREGROUND_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      aria-label={accessibilityLabel ?? title}
      testID={testID}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        grow && styles.grow,
        disabled && layout.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText
        variant="subheading"
        color={foreground}
        align="center"
        style={layout.shrink}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget },
  grow: { flexGrow: 1, paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  destructive: { backgroundColor: colors.errorTint },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: 0 },
}));
