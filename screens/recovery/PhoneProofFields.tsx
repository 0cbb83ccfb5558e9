import { makeStyles } from '@rneui/themed';
import type { ReactElement } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { PhoneField } from '../../components/forms/ControlledTextField';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { PhoneProof } from '../../services/api/generated';
import { spacing } from '../../theme';
import { SmsCodeField } from './SmsCodeField';
import { useCodeRequest } from './useCodeRequest';

/** The `phone` and `code` fields of the surrounding form, and the button that sends the code. */
export function PhoneProofFields(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const form = useFormContext<PhoneProof>();
  const { errors } = useFormState({ control: form.control, name: 'code' });
  const { requestCode, isRequesting, outcome, resendSeconds } = useCodeRequest(
    useWatch({ control: form.control, name: 'phone' }),
  );

  const sendCode = async (): Promise<void> => {
    const isPhoneValid = await form.trigger('phone', { shouldFocus: true });
    if (isPhoneValid && (await requestCode())) {
      form.resetField('code');
      form.setFocus('code');
    }
  };

  const resendControl =
    resendSeconds > 0 ? (
      <View role="timer" style={[styles.resendControl, styles.countdown]}>
        <AppText
          variant="label"
          color="muted"
          align="center"
          testID="recovery-countdown"
        >
          {t('recovery.code.resendIn', { seconds: resendSeconds })}
        </AppText>
      </View>
    ) : (
      <Button
        variant="secondary"
        title={t(
          outcome?.isSent ? 'recovery.code.resend' : 'recovery.code.send',
        )}
        onPress={sendCode}
        loading={isRequesting}
        disabled={isOffline}
        style={styles.resendControl}
        testID="recovery-send-code"
      />
    );

  return (
    <>
      <PhoneField
        control={form.control}
        name="phone"
        label={t('recovery.phone')}
        testID="recovery-phone"
      />
      <SmsCodeField action={resendControl} />
      {outcome && !(outcome.isSent && errors.code) && (
        <AppText
          variant="caption"
          color={outcome.isSent ? 'success' : 'warning'}
          role="alert"
          aria-live="polite"
          testID="recovery-code-status"
        >
          {outcome.message}
        </AppText>
      )}
    </>
  );
}

const useStyles = makeStyles({
  resendControl: { minWidth: 124, paddingHorizontal: spacing.sm },
  countdown: { justifyContent: 'center' },
});
