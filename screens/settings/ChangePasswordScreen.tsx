import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/forms/ControlledTextField';
import { FormIntro } from '../../components/forms/FormIntro';
import { NewPasswordField } from '../../components/forms/NewPasswordField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { showToast } from '../../components/toast';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import { useChangePasswordMutation } from '../../services/api/endpoints/recovery';
import type { PasswordChange } from '../../services/api/generated';
import { usePasswordErrorHandler } from '../recovery/usePasswordErrorHandler';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [changePassword] = useChangePasswordMutation();
  const form = useForm<PasswordChange>({
    mode: 'onTouched',
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const handleError = usePasswordErrorHandler(useSubmitErrorHandler(form));

  const submitForm = form.handleSubmit(async passwordChange => {
    const { error } = await changePassword({ passwordChange });
    if (error) {
      return handleError(error);
    }
    showToast({ message: t('settings.password.done') });
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <Screen
      header={<BackHeader title={t('settings.password.title')} />}
      footer={
        <SubmitButton
          title={t('settings.password.submit')}
          onPress={submitForm}
          loading={form.formState.isSubmitting}
          testID="change-password-submit"
        />
      }
      testID="change-password-screen"
    >
      <ScrollContent>
        <FormIntro
          icon="key-outline"
          title={t('settings.password.introTitle')}
          message={t('settings.password.introMessage')}
        />
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          rules={{ required: t('auth.passwordRequired') }}
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
          testID="change-password-current"
        />
        <NewPasswordField
          control={form.control}
          name="newPassword"
          onSubmit={submitForm}
          testID="change-password-new"
        />
      </ScrollContent>
    </Screen>
  );
}
