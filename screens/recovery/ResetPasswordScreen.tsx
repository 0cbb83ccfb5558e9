import {
  StackActions,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormIntro } from '../../components/forms/FormIntro';
import { NewPasswordField } from '../../components/forms/NewPasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { showToast } from '../../components/toast';
import { useResetPasswordMutation } from '../../services/api/endpoints/recovery';
import type { PasswordReset } from '../../services/api/generated';
import { LostPhoneHelp } from './LostPhoneHelp';
import { PhoneProofFields } from './PhoneProofFields';
import { usePasswordErrorHandler } from './usePasswordErrorHandler';
import { useProofErrorHandler } from './useProofErrorHandler';

export function ResetPasswordScreen({
  route,
}: StaticScreenProps<{ phone: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [resetPassword] = useResetPasswordMutation();
  const form = useForm<PasswordReset>({
    mode: 'onTouched',
    defaultValues: {
      phone: route.params?.phone ?? '',
      code: '',
      newPassword: '',
    },
  });
  const handleError = usePasswordErrorHandler(useProofErrorHandler(form));

  const submitForm = form.handleSubmit(async passwordReset => {
    const { data, error } = await resetPassword({ passwordReset });
    if (!data) {
      return handleError(error);
    }
    showToast({ message: t('recovery.reset.done') });
    // After Back, `popTo` would replace whichever screen is on top.
    if (navigation.isFocused()) {
      navigation.dispatch(
        StackActions.popTo('SignIn', { account: data.account }),
      );
    }
  });

  return (
    <Screen
      header={<BackHeader title={t('auth.resetPassword')} />}
      footer={
        <SubmitButton
          title={t('recovery.reset.submit')}
          onPress={submitForm}
          loading={form.formState.isSubmitting}
          testID="reset-password-submit"
        />
      }
      testID="reset-password-screen"
    >
      <ScrollContent>
        <FormIntro
          icon="key-outline"
          title={t('recovery.reset.introTitle')}
          message={t('recovery.reset.introMessage')}
        />
        <FormProvider {...form}>
          <PhoneProofFields />
        </FormProvider>
        <NewPasswordField
          control={form.control}
          name="newPassword"
          onSubmit={submitForm}
          testID="reset-password-new"
        />
        <LostPhoneHelp />
      </ScrollContent>
    </Screen>
  );
}
