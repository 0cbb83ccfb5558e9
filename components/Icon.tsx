import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ComponentProps, ReactElement } from 'react';
import { useColors } from '../hooks/useColors';
import type { ColorName } from '../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control carries the accessibility label. */
export function Icon({
  name,
  size = 20,
  color = 'primary',
}: IconProps): ReactElement {
  return (
    <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />
  );
}
