import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { useVerifyCodeMutation } from '../../services/api/endpoints/verification';

export type CodeCheck = { code: string; idempotencyKey: string };

/** Starts checks by opening the Result screen, which makes the call. */
export function useCodeCheck(): {
  lastCode: string | undefined;
  checkCode(code: string): void;
} {
  const navigation = useNavigation();
  const { createUuid } = useDevice();
  const [lastCheck, setLastCheck] = useState<CodeCheck>();
  const [, lastCall] = useVerifyCodeMutation({
    fixedCacheKey: lastCheck?.idempotencyKey,
  });

  const checkCode = (code: string): void => {
    // A call without an answer may have been counted, so the same code keeps its key.
    const isUnanswered = lastCheck?.code === code && !lastCall.isSuccess;
    const check = isUnanswered
      ? lastCheck
      : { code, idempotencyKey: createUuid() };
    lastCall.reset();
    setLastCheck(check);
    navigation.navigate('Tabs', {
      screen: 'VerifyTab',
      params: { screen: 'VerifyResult', params: check },
    });
  };
  return { lastCode: lastCheck?.code, checkCode };
}
