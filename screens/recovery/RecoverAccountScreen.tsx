import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormIntro } from '../../components/forms/FormIntro';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { useRecoverAccountMutation } from '../../services/api/endpoints/recovery';
import type { PhoneProof } from '../../services/api/generated';
import { LostPhoneHelp } from './LostPhoneHelp';
import { PhoneProofFields } from './PhoneProofFields';
import { RecoveredAccountView } from './RecoveredAccountView';
import { useProofErrorHandler } from './useProofErrorHandler';

export function RecoverAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const [recoverAccount, { data: recovered }] = useRecoverAccountMutation();
  const form = useForm<PhoneProof>({
    mode: 'onTouched',
    defaultValues: { phone: '', code: '' },
  });
  const handleError = useProofErrorHandler(form);
  const { isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(phoneProof =>
    recoverAccount({ phoneProof }).unwrap().catch(handleError),
  );

  if (recovered) {
    return (
      <RecoveredAccountView
        account={recovered.account}
        phone={form.getValues('phone')}
      />
    );
  }
  return (
    <Screen
      header={<BackHeader title={t('auth.recoverAccount')} />}
      footer={
        <SubmitButton
          title={t('recovery.recover.submit')}
          onPress={submitForm}
          loading={isSubmitting}
          testID="recover-account-submit"
        />
      }
      testID="recover-account-screen"
    >
      <ScrollContent>
        <FormIntro
          icon="person-outline"
          title={t('recovery.recover.introTitle')}
          message={t('recovery.recover.introMessage')}
        />
        <FormProvider {...form}>
          <PhoneProofFields />
        </FormProvider>
        <LostPhoneHelp />
      </ScrollContent>
    </Screen>
  );
}
