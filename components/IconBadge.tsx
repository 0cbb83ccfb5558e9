import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { radii, tones, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';

interface IconBadgeProps {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

/** An icon on a tinted circle. */
export function IconBadge({
  icon,
  size = 40,
  tone = 'primary',
}: IconBadgeProps): ReactElement {
  const styles = useStyles();
  const backgroundColor = useColors()[tones[tone].background];
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor }]}
    >
      <Icon
        name={icon}
        size={Math.round(size * 0.46)}
        color={tones[tone].foreground}
      />
    </View>
  );
}

const useStyles = makeStyles({
  circle: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
