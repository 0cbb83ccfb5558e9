export const auth = {
  signIn: 'Sign in',
  title: 'Welcome to Lanyuan',
  subtitle: 'Sign in to order seedlings and follow your orders.',
  expired: 'Your session has ended. Sign in again; your cart is saved.',
  account: 'Account',
  accountRequired: 'Enter your account.',
  password: 'Password',
  passwordRequired: 'Enter your password.',
  locked:
    'Five wrong passwords. Try again in {{minutes}} min {{seconds}} s, or reset your password.',
  recoverAccount: 'Recover account',
  resetPassword: 'Reset password',
  join: 'No account? Apply to join',
};
