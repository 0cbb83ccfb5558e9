export const settings = {
  title: 'Settings',
  theme: 'Appearance',
  system: 'System',
  light: 'Light',
  dark: 'Dark',
  language: 'Language',
  account: 'Account',
  notifications: 'Phone notifications',
  on: 'On',
  off: 'Off',
  privacy: 'Privacy',
  version: 'Lanyuan, version {{version}}',
  consent: {
    label: 'I agree to the privacy policy',
    on: 'Switch off to withdraw your consent.',
    off: 'The map and the code scanner stay off.',
    withdrawTitle: 'Withdraw your consent?',
    withdrawMessage:
      'The map and the code scanner will be switched off. You can still type a code, and agree again at any time.',
  },
  password: {
    title: 'Change password',
    introTitle: 'Choose a new password',
    introMessage:
      'You stay signed in here. Your other phones will be signed out.',
    current: 'Current password',
    submit: 'Save new password',
    done: 'Password changed.',
  },
  deletion: {
    title: 'Delete account',
    blockedTitle: 'This account cannot be deleted yet',
    blockedMessage:
      'Finish the following first, so that no plants or money are left behind.',
    requests_one: '{{count}} request in progress',
    requests_other: '{{count}} requests in progress',
    requestsHint:
      'Cancel a submitted request yourself, or ask your manager to close it.',
    orders_one: '{{count}} open order',
    orders_other: '{{count}} open orders',
    ordersHint: 'Every order must be settled or cancelled.',
    funds: 'Money remains in your account',
    fundsHint: 'Ask your manager to refund it.',
    warningTitle: 'This cannot be undone',
    warningMessage:
      'To order again, you would have to apply for a new account.',
    erased: 'Your personal details are erased',
    erasedHint:
      'Account name, phone, addresses, request notes and notifications.',
    erasedOnPhone: 'Your data on this phone is erased',
    erasedOnPhoneHint: 'Cart, saved pages, label draft and print history.',
    kept: 'Financial records are kept',
    keptHint: 'Orders and ledger entries stay in our books, without your name.',
    password: 'Enter your password to confirm',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account for good?',
    confirmMessage:
      'You will be signed out on every phone and cannot sign in again.',
    confirm: 'Delete for good',
    done: 'Your account has been deleted.',
  },
};
