import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  findPasswordError,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../../domain/credentials';
import { PasswordField, type TextControllerProps } from './ControlledTextField';

const LENGTH_LIMITS = { min: MIN_PASSWORD_LENGTH, max: MAX_PASSWORD_LENGTH };

type NewPasswordFieldProps<Values extends FieldValues> = Omit<
  TextControllerProps<Values>,
  'rules'
> & { onSubmit(): void; testID: string };

export function NewPasswordField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: NewPasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const validatePassword = (password: string): true | string => {
    const error = findPasswordError(password);
    return error === null || t(`recovery.password.${error}`, LENGTH_LIMITS);
  };
  return (
    <PasswordField
      label={t('recovery.password.label')}
      hint={t('recovery.password.hint', LENGTH_LIMITS)}
      rules={{ validate: validatePassword }}
      autoComplete="new-password"
      returnKeyType="done"
      onSubmitEditing={() => onSubmit()}
      {...fieldProps}
    />
  );
}
