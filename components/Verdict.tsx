import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useColors } from '../hooks/useColors';
import { radii, spacing, tones, type Tone } from '../theme';

interface VerdictProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  testID: string;
}

/** The outcome of a check or an application, on a tinted card. */
export function Verdict({
  icon,
  tone,
  title,
  message,
  testID,
}: VerdictProps): ReactElement {
  const styles = useStyles();
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.card, { backgroundColor }]}
      testID={testID}
    >
      <Icon name={icon} size={56} color={foreground} />
      <AppText variant="title" color={foreground} align="center" role="heading">
        {title}
      </AppText>
      <AppText color={foreground} align="center">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = makeStyles({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: 20,
    borderRadius: radii.card,
  },
});
