import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';

interface StateMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  /** The next step. */
  action?: ButtonProps;
  testID?: string;
}

/** An empty, error or confirmation state, centred in the free space. */
export function StateMessage({
  icon,
  title,
  message,
  tone,
  action,
  testID = 'state-message',
}: StateMessageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state} testID={testID}>
      <IconBadge icon={icon} size={72} tone={tone} />
      <AppText
        variant="heading"
        align="center"
        role="heading"
        style={styles.spaced}
      >
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" align="center" style={styles.message}>
          {message}
        </AppText>
      ) : null}
      {action && (
        <Button
          compact
          style={styles.action}
          testID={`${testID}-action`}
          {...action}
        />
      )}
    </View>
  );
}

export function NoMatchMessage({ onClear }: { onClear(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <StateMessage
      icon="search-outline"
      title={t('states.noMatchTitle')}
      message={t('states.noMatchMessage')}
      action={{
        title: t('states.showAll'),
        variant: 'secondary',
        onPress: onClear,
      }}
      testID="no-match"
    />
  );
}

const useStyles = makeStyles({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl * 2,
  },
  spaced: { marginTop: spacing.sm },
  message: { maxWidth: 340 },
  action: { marginTop: spacing.md, paddingHorizontal: spacing.xl },
});
