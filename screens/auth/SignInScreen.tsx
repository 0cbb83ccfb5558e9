import {
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SignInForm } from './SignInForm';

export function SignInScreen({
  route,
}: StaticScreenProps<{ account?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const account = route.params?.account;
  return (
    <SignInForm
      key={account}
      isTabRoot={false}
      initialAccount={account}
      onSignedIn={navigation.goBack}
    />
  );
}
