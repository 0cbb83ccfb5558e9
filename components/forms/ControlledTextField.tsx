import { useState, type ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { parseMobileNumber } from '../../domain/phone';
import { IconAction } from '../IconAction';
import { TextField, type TextFieldProps } from './TextField';

export type TextControllerProps<Values extends FieldValues> = Pick<
  UseControllerProps<Values, FieldPathByValue<Values, string>>,
  'control' | 'name' | 'rules'
>;

type ControlledTextFieldProps<Values extends FieldValues> =
  TextControllerProps<Values> &
    Omit<TextFieldProps, 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'>;

/** A `TextField` bound to react-hook-form. */
export function ControlledTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...fieldProps
}: ControlledTextFieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control, name, rules });
  return (
    <TextField
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: ControlledTextFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <ControlledTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconAction
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          color="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function PhoneField<Values extends FieldValues>(
  props: Omit<ControlledTextFieldProps<Values>, 'rules'>,
): ReactElement {
  const { t } = useTranslation();
  const validatePhone = (text: string): true | string => {
    if (text.trim() === '') {
      return t('validation.phoneRequired');
    }
    return parseMobileNumber(text) !== null || t('validation.phone');
  };
  return (
    <ControlledTextField
      keyboardType="phone-pad"
      autoComplete="tel"
      maxLength={24}
      rules={{ validate: validatePhone }}
      {...props}
    />
  );
}
