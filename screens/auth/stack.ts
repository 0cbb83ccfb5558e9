import { SignInScreen } from './SignInScreen';

export const authScreens = { SignIn: SignInScreen };
