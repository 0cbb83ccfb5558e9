export const recovery = {
  phone: 'Mobile number',
  code: {
    label: 'SMS code',
    required: 'Enter the 6-digit code from the SMS.',
    send: 'Send code',
    resend: 'Send again',
    resendIn: 'Resend in {{seconds}}s',
    sent: 'If this number belongs to an account, a code is on its way. It is valid for 5 minutes.',
    tooSoon:
      'A code was requested less than a minute ago. Enter that one, or wait to send another.',
    limitReached:
      'Too many codes have been requested. Try again after {{time}}.',
    refused:
      'This code is wrong or no longer valid. After 5 minutes or 5 tries, send a new one.',
  },
  password: {
    label: 'New password',
    hint: 'At least {{min}} characters.',
    tooShort: 'Use at least {{min}} characters.',
    tooLong: 'Use at most {{max}} characters.',
    unconfirmed:
      'No reply arrived. If trying again is refused, the new password is already in effect.',
  },
  reset: {
    introTitle: 'Forgot your password?',
    introMessage:
      'Confirm your mobile number and choose a new one. This also lifts a sign-in lock.',
    submit: 'Set new password',
    done: 'Password reset. Sign in with the new one.',
  },
  recover: {
    introTitle: 'Forgot your account name?',
    introMessage:
      'Confirm the mobile number you gave when you joined, and we will show it.',
    submit: 'Show my account',
    found: 'Your account is',
    signIn: 'Sign in with this account',
    resetToo: 'Forgot the password too?',
  },
  help: {
    title: 'No code, or a new number?',
    message: 'Contact us and your manager will help.',
  },
};
