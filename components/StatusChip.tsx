import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { layout } from '../styles/layout';
import { radii, spacing, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  testID?: string;
}

export function StatusChip({
  label,
  tone,
  icon,
  testID,
}: StatusChipProps): ReactElement {
  const styles = useStyles();
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.chip, { backgroundColor }]} testID={testID}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <AppText variant="badge" color={foreground} style={layout.shrink}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
