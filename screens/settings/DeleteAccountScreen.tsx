import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components/forms/ControlledTextField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { BackHeader } from '../../components/layout/headers';
import { Screen } from '../../components/layout/Screen';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/states/QueryContent';
import { SkeletonCards } from '../../components/states/skeletons';
import { useSubmitErrorHandler } from '../../hooks/useSubmitErrorHandler';
import { useGetDeletionBlockersQuery } from '../../services/api/endpoints/recovery';
import { toApiError } from '../../services/api/errors';
import type { DeletionCreate } from '../../services/api/generated';
import {
  DeletionBlockers,
  DeletionConsequences,
  isDeletionBlocked,
} from './DeletionDetails';
import { useAccountDeletion } from './useAccountDeletion';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGetDeletionBlockersQuery();
  const deleteAccount = useAccountDeletion();
  const form = useForm<DeletionCreate>({ defaultValues: { password: '' } });
  const handleSubmitError = useSubmitErrorHandler(form);
  const { isSubmitting } = form.formState;

  const submitForm = form.handleSubmit(({ password }) =>
    deleteAccount(password).catch(error => {
      if (toApiError(error).code === 'deletionBlocked') {
        query.refetch();
      } else {
        handleSubmitError(error);
      }
    }),
  );

  const canDelete = query.currentData && !isDeletionBlocked(query.currentData);
  return (
    <Screen
      header={<BackHeader title={t('settings.deletion.title')} />}
      footer={
        canDelete && (
          <SubmitButton
            variant="destructive"
            title={t('settings.deletion.submit')}
            onPress={submitForm}
            loading={isSubmitting}
            testID="delete-account-submit"
          />
        )
      }
      testID="delete-account-screen"
    >
      <QueryContent
        query={query}
        skeleton={<SkeletonCards count={3} imageSize={40} />}
      >
        {blockers =>
          isDeletionBlocked(blockers) ? (
            <DeletionBlockers {...blockers} />
          ) : (
            <>
              <Notice
                tone="error"
                title={t('settings.deletion.warningTitle')}
                message={t('settings.deletion.warningMessage')}
              />
              <DeletionConsequences />
              <PasswordField
                control={form.control}
                name="password"
                label={t('settings.deletion.password')}
                rules={{ required: t('auth.passwordRequired') }}
                autoComplete="current-password"
                returnKeyType="done"
                testID="delete-account-password"
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
