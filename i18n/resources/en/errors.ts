export const errors = {
  unknown: 'Something went wrong. Please try again.',
  codes: {
    network:
      'The server could not be reached. Check your connection and try again.',
    timeout:
      'The connection is too slow. Try again where the signal is better.',
    validationFailed: 'Some details are not valid. Check them and try again.',
    notFound: 'This is no longer available.',
    payloadTooLarge: 'That is too much to send at once.',
    rateLimited: 'Too many attempts. Wait a moment and try again.',
    illegalTransition:
      'Its status has just changed, so this is no longer possible.',
    serviceUnavailable:
      'The service is briefly unavailable. Try again in a moment.',
    unauthenticated: 'Your session has ended. Please sign in again.',
    invalidCredentials: 'The account or password is not correct.',
    signInLocked: 'Too many wrong passwords. Try again later.',
    appAccessDisabled:
      'App access is switched off for this account. Please contact your franchise manager.',
    permissionDenied:
      'This is not enabled for your account. Please contact your franchise manager.',
    addressLimitReached: 'Your address book is full. Delete an address first.',
    invalidResetCode: 'The code is wrong or has expired.',
  },
  fields: {
    required: 'Please fill this in.',
    invalid: 'This is not valid.',
    tooShort: 'This is too short.',
    tooLong: 'This is too long.',
    tooSmall: 'This is too small.',
    tooLarge: 'This is too large.',
    duplicate: 'This is already in use.',
    notFound: 'This is no longer available.',
    invalidPhone: 'Enter an 11-digit mainland mobile number.',
    invalidMonth: 'Choose one of the months offered.',
    invalidCode: 'This code is not valid.',
    wrongPassword: 'This password is not correct.',
  },
};
