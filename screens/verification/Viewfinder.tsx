import { makeStyles } from '@rneui/themed';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { Button } from '../../components/Button';
import { IconAction } from '../../components/IconAction';
import { Notice } from '../../components/Notice';
import { parseCupCodeOrLink } from '../../domain/cupCode';
import { useDevice } from '../../hooks/useDevice';
import { darkPalette, radii, spacing } from '../../theme';

/** How long a hint stays after its QR code has left the camera's view. */
const HINT_DURATION_MS = 6000;

interface ViewfinderProps {
  /** The camera may still point at this cup, so its code needs a tap to be counted again. */
  lastCode: string | undefined;
  /** Called at most once. */
  onCode(code: string): void;
  onError(): void;
}

export function Viewfinder({
  lastCode,
  onCode,
  onError,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { Scanner, apiUrl } = useDevice();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hint, setHint] = useState<'foreignCode' | 'sameCode'>();
  const hideHintLater = useDebouncedCallback(
    () => setHint(undefined),
    HINT_DURATION_MS,
  );
  // A ref, because further frames arrive before the next render.
  const hasAccepted = useRef(false);

  const acceptCode = (code: string): void => {
    if (!hasAccepted.current) {
      hasAccepted.current = true;
      onCode(code);
    }
  };
  const handleScan = (text: string): void => {
    const parsed = parseCupCodeOrLink(text, apiUrl);
    if ('code' in parsed && parsed.code !== lastCode) {
      acceptCode(parsed.code);
    } else {
      setHint('code' in parsed ? 'sameCode' : 'foreignCode');
      hideHintLater();
    }
  };

  return (
    <View style={StyleSheet.absoluteFill} testID="viewfinder">
      <View
        accessible
        role="img"
        aria-label={t('verification.scanner.label')}
        style={StyleSheet.absoluteFill}
      >
        <Scanner
          isActive
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={onError}
        />
      </View>
      <View style={styles.overlay}>
        <View style={styles.frame} />
      </View>
      <IconAction
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        variant="floating"
        label={t(
          isTorchOn
            ? 'verification.scanner.torchOff'
            : 'verification.scanner.torchOn',
        )}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
        testID="torch"
      />
      <View style={styles.hint}>
        {hint === 'foreignCode' && (
          <Notice
            title={t('verification.scanner.foreignTitle')}
            message={t('verification.scanner.foreignMessage')}
            testID="foreign-code"
          />
        )}
        {hint === 'sameCode' && lastCode && (
          <Notice
            tone="primary"
            title={t('verification.scanner.sameCode')}
            testID="same-code"
          >
            <Button
              title={t('verification.scanner.checkAgain')}
              variant="secondary"
              compact
              grow
              onPress={() => acceptCode(lastCode)}
              testID="check-again"
            />
          </Notice>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  frame: {
    height: '54%',
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: darkPalette.text,
    borderRadius: radii.sheet,
  },
  torch: { position: 'absolute', right: spacing.md, bottom: spacing.md },
  hint: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    right: spacing.md,
  },
});
