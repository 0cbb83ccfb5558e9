import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { layout } from '../styles/layout';
import { radii, sizes, type ColorName } from '../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconActionProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** `outlined` in a tab's header, `floating` over an image. */
  variant?: 'plain' | 'outlined' | 'floating';
  color?: ColorName;
  badgeCount?: number;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A 44 pt button that shows only an icon. */
export function IconAction({
  icon,
  label,
  onPress,
  variant = 'plain',
  color,
  badgeCount = 0,
  disabled = false,
  style,
  testID,
}: IconActionProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      testID={testID}
      style={[
        styles.target,
        styles[variant],
        disabled && layout.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={21} color={color} />
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  outlined: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  floating: { backgroundColor: colors.surface, borderRadius: radii.pill },
}));
