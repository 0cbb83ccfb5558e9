import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  return <SignInForm isTabRoot={false} onSignedIn={navigation.goBack} />;
}
