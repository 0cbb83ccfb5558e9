import { makeStyles } from '@rneui/themed';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button, type ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { useDevice } from '../../hooks/useDevice';
import { darkPalette, radii, spacing } from '../../theme';
import { useReviewConsent } from '../legal/useReviewConsent';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

interface CameraPanelProps {
  lastCode: string | undefined;
  onCode(code: string): void;
}

/** The viewfinder, or the reason why the camera is off. It gives up height to the keyboard. */
export function CameraPanel({
  lastCode,
  onCode,
}: CameraPanelProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { permissions } = useDevice();
  const reviewConsent = useReviewConsent();
  const { access, isVisible, requestAccess } = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);

  if (access === 'needsConsent') {
    return (
      <CameraMessage
        reason="consent"
        action={{ title: t('legal.consent.review'), onPress: reviewConsent }}
      />
    );
  }
  if (access === 'needsRequest') {
    return (
      <CameraMessage
        reason="prompt"
        action={{
          title: t('verification.scanner.allow'),
          onPress: requestAccess,
        }}
      />
    );
  }
  if (access === 'refused') {
    return (
      <CameraMessage
        reason="denied"
        action={{
          title: t('common.openSettings'),
          onPress: permissions.openSettings,
        }}
      />
    );
  }
  if (access === 'unavailable') {
    return <CameraMessage reason="failed" />;
  }
  if (hasFailed) {
    return (
      <CameraMessage
        reason="failed"
        action={{
          title: t('common.retry'),
          onPress: () => setHasFailed(false),
        }}
      />
    );
  }
  return (
    <View style={styles.camera}>
      {/* Each visit mounts a new viewfinder, with the torch off and no code accepted yet. */}
      {access === 'granted' && isVisible && (
        <Viewfinder lastCode={lastCode} onCode={onCode} onError={handleError} />
      )}
    </View>
  );
}

interface CameraMessageProps {
  reason: 'consent' | 'prompt' | 'denied' | 'failed';
  action?: ButtonProps;
}

function CameraMessage({ reason, action }: CameraMessageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card style={styles.message} testID={`camera-${reason}`}>
      <IconBadge
        icon={reason === 'prompt' ? 'scan-outline' : 'videocam-off-outline'}
        size={56}
      />
      <AppText variant="heading" align="center" role="heading">
        {t(`verification.scanner.${reason}Title`)}
      </AppText>
      <AppText color="muted" align="center">
        {t(`verification.scanner.${reason}Message`)}
      </AppText>
      {action && (
        <Button
          variant="secondary"
          compact
          style={styles.action}
          testID="camera-action"
          {...action}
        />
      )}
    </Card>
  );
}

const useStyles = makeStyles({
  camera: {
    flexGrow: 1,
    minHeight: 150,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: darkPalette.surface,
  },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.lg,
  },
  action: { marginTop: spacing.xs },
});
