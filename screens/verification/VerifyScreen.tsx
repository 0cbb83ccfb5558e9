import type { StaticScreenProps } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { TextField } from '../../components/forms/TextField';
import { TabHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import {
  formatCupCode,
  parseCupCode,
  parseCupCodeOrLink,
  type CupCodeError,
} from '../../domain/cupCode';
import { useDevice } from '../../hooks/useDevice';
import { useIsOffline } from '../../hooks/useIsOffline';
import { CameraPanel } from './CameraPanel';
import { useCodeCheck } from './useCodeCheck';

/** Leaves room for a pasted verification link. */
const MAX_INPUT_LENGTH = 200;
/** A whole code stays visible in the field up to this scale. */
const MAX_CODE_FONT_SCALE = 1.4;

/** The `code` parameter only fills the field: opening a link never counts a query. */
export function VerifyScreen({
  route: { params },
}: StaticScreenProps<{ code?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { apiUrl, platform } = useDevice();
  const isOffline = useIsOffline();
  const { lastCode, checkCode } = useCodeCheck();
  const [text, setText] = useState('');
  const [error, setError] = useState<CupCodeError>();

  useEffect(() => {
    if (params?.code !== undefined) {
      const parsed = parseCupCode(params.code);
      setText('code' in parsed ? formatCupCode(parsed.code) : params.code);
      setError(undefined);
    }
  }, [params]);

  const submitText = (): void => {
    const parsed = parseCupCodeOrLink(text, apiUrl);
    if ('error' in parsed) {
      setError(parsed.error);
    } else if (!isOffline) {
      Keyboard.dismiss();
      checkCode(parsed.code);
    }
  };

  return (
    <Screen
      header={
        <TabHeader
          icon="shield-checkmark-outline"
          title={t('verification.title')}
          subtitle={t('verification.subtitle')}
        />
      }
      footer={
        <SubmitButton
          title={t('verification.submit')}
          onPress={submitText}
          testID="verify-submit"
        />
      }
      testID="verify-screen"
    >
      <ScrollContent>
        <CameraPanel lastCode={lastCode} onCode={checkCode} />
        <TextField
          label={t('verification.codeLabel')}
          hint={t('verification.codeHint')}
          error={error && t(`verification.codeErrors.${error}`)}
          value={text}
          onChangeText={nextText => {
            setText(nextText);
            setError(undefined);
          }}
          onSubmitEditing={submitText}
          maxLength={MAX_INPUT_LENGTH}
          // Both open a Latin keyboard in place of a Chinese input method.
          keyboardType={
            platform === 'ios' ? 'ascii-capable' : 'visible-password'
          }
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          maxFontSizeMultiplier={MAX_CODE_FONT_SCALE}
          style={styles.code}
          testID="verify-code"
        />
      </ScrollContent>
    </Screen>
  );
}

const useStyles = makeStyles({ code: { fontSize: 16, letterSpacing: 1.5 } });
