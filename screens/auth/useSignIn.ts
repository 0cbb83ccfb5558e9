import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useCountdown } from '../../hooks/useCountdown';
import { useSignInMutation } from '../../services/api/endpoints/auth';
import { toApiError, type ApiError } from '../../services/api/errors';
import type { Credentials } from '../../services/api/generated';
import { useAppDispatch } from '../../store/hooks';
import { sessionStarted } from '../../store/session';

interface SignInFailure {
  account: string;
  error: ApiError;
  lockDeadlineMs?: number;
}

interface SignIn {
  /** Resolves to the error, or to null once signed in. */
  signIn(credentials: Credentials): Promise<ApiError | null>;
  /** The last failure of `account`, other than a lock. */
  error?: ApiError;
  lockSeconds: number;
}

/** A failure and its lock belong to the account name that was tried, so another account can still sign in. */
export function useSignIn(account: string): SignIn {
  const dispatch = useAppDispatch();
  const [requestSession] = useSignInMutation();
  const [lastFailure, setLastFailure] = useState<SignInFailure>();
  const failure = lastFailure?.account === account ? lastFailure : undefined;
  const lockSeconds = useCountdown(failure?.lockDeadlineMs);

  // A password reset on another screen lifts the lock.
  useFocusEffect(useCallback(() => () => setLastFailure(undefined), []));

  const signIn = async (credentials: Credentials): Promise<ApiError | null> => {
    setLastFailure(undefined);
    const result = await requestSession({ credentials });
    if (result.data) {
      dispatch(sessionStarted(result.data));
      return null;
    }
    const error = toApiError(result.error);
    const lockDeadlineMs =
      error.retryAfterSeconds && error.code === 'signInLocked'
        ? Date.now() + error.retryAfterSeconds * 1000
        : undefined;
    setLastFailure({ account: credentials.account, error, lockDeadlineMs });
    return error;
  };

  return {
    signIn,
    lockSeconds,
    error: failure?.lockDeadlineMs === undefined ? failure?.error : undefined,
  };
}
