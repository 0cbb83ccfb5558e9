import {
  useIsFocused,
  useNavigation,
  type StaticScreenProps,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { SignInForm } from './SignInForm';

export function SignInScreen({
  route,
}: StaticScreenProps<{ account?: string } | undefined>): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [hasSignedIn, setHasSignedIn] = useState(false);
  // `goBack` closes the top screen, which can be another one by the time a slow response arrives.
  useEffect(() => {
    if (hasSignedIn && isFocused) {
      navigation.goBack();
    }
  }, [hasSignedIn, isFocused, navigation]);

  const account = route.params?.account;
  return (
    <SignInForm
      key={account}
      isTabRoot={false}
      initialAccount={account}
      onSignedIn={() => setHasSignedIn(true)}
    />
  );
}
