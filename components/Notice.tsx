import { makeStyles } from '@rneui/themed';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '../hooks/useColors';
import { layout } from '../styles/layout';
import { radii, spacing, tones, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  error: 'alert-circle',
};

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** Compact, growing secondary buttons. */
  children?: ReactNode;
  testID?: string;
}

export function Notice({
  title,
  message,
  tone = 'warning',
  icon = TONE_ICONS[tone],
  children,
  testID,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
      testID={testID}
    >
      <View style={styles.titleRow}>
        <Icon name={icon} color={foreground} />
        <AppText variant="subheading" color={foreground} style={layout.fill}>
          {title}
        </AppText>
      </View>
      {message ? <AppText variant="caption">{message}</AppText> : null}
      {children ? <View style={layout.buttonRow}>{children}</View> : null}
    </View>
  );
}

const useStyles = makeStyles({
  notice: { borderRadius: radii.card, padding: 14, gap: spacing.sm },
  titleRow: { flexDirection: 'row', gap: spacing.sm },
});
