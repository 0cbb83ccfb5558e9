import { RecoverAccountScreen } from './RecoverAccountScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';

export const recoveryScreens = {
  ResetPassword: ResetPasswordScreen,
  RecoverAccount: RecoverAccountScreen,
};
