import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { startCodeCheck } from '../../store/codeChecks';
import { useAppDispatch } from '../../store/hooks';

/** Starts checks by opening the Result screen, which makes the call. */
export function useCodeCheck(): {
  lastCode: string | undefined;
  checkCode(code: string): void;
} {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [lastCode, setLastCode] = useState<string>();

  const checkCode = (code: string): void => {
    setLastCode(code);
    navigation.navigate('Tabs', {
      screen: 'VerifyTab',
      params: {
        screen: 'VerifyResult',
        params: dispatch(startCodeCheck(code)),
      },
    });
  };
  return { lastCode, checkCode };
}
