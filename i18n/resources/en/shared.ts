export const shared = {
  appName: 'Lanyuan',
  tabs: { catalogue: 'Catalogue', verify: 'Verify', order: 'Order', me: 'Me' },
  common: {
    all: 'All',
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    continue: 'Continue',
    copy: 'Copy',
    delete: 'Delete',
    done: 'Done',
    notNow: 'Not now',
    retry: 'Retry',
    save: 'Save',
    undo: 'Undo',
    openSettings: 'Open settings',
    clearSearch: 'Clear search',
    showPassword: 'Show password',
    hidePassword: 'Hide password',
    decrease: 'Decrease: {{label}}',
    increase: 'Increase: {{label}}',
    callManager: 'Call manager',
    yourManager: 'Your franchise manager',
    callFailed: 'This device cannot make calls. The number is {{phone}}.',
    storageFailed:
      'Changes could not be saved on this phone. Free up some storage space.',
  },
  formats: {
    date: 'd MMM yyyy',
    day: 'd MMM',
    dateTime: '{{date}}, {{time}}',
    month: 'MMMM yyyy',
    shortMonth: 'MMM yyyy',
    monthName: 'MMM',
    listSeparator: ', ',
  },
  spec: {
    size: '{{size}}″',
    units: {
      plant_one: 'plant',
      plant_other: 'plants',
      flask_one: 'flask',
      flask_other: 'flasks',
    },
    stages: { flask: 'Flask', seedling: 'Seedling', mature: 'Mature' },
  },
  offline: {
    banner: 'You are offline',
    bannerWithTime: 'You are offline. Showing what was saved at {{time}}',
    actionUnavailable: 'Connect to the internet to continue.',
  },
  states: {
    loading: 'Loading',
    noMatchTitle: 'Nothing matches',
    noMatchMessage: 'Try a different search or filter.',
    showAll: 'Show everything',
    notFoundTitle: 'Not found',
    notFoundMessage: 'It may have been removed, or belong to another account.',
    errorTitle: 'This could not be loaded',
    offlineTitle: 'No connection',
    offlineMessage:
      'This page is not saved on your phone yet. It will load when you are back online.',
    staleTitle: 'Could not refresh',
    staleMessage: 'Showing what was saved on {{time}}.',
    loadMoreFailed: 'The rest could not be loaded.',
    forbiddenTitle: 'Not enabled for your account',
    forbiddenMessage: 'Ask your franchise manager to enable it.',
    crashTitle: 'Something went wrong',
    crashMessage: 'Your cart and drafts are still saved on this phone.',
    crashAction: 'Reload the app',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you typed here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  region: {
    placeholder: 'Province, city and district',
    province: 'Choose a province',
    city: 'Choose a city',
    district: 'Choose a district',
    required: 'Choose a region.',
    change: 'Change {{name}}',
  },
  validation: {
    phoneRequired: 'Enter a mobile number.',
    phone: 'Enter an 11-digit mainland mobile number.',
    quantity: {
      notInteger: 'Enter a whole number.',
      belowMin: 'The minimum is {{min}}.',
      aboveMax: 'The maximum is {{max}}.',
      notMultiple: 'Order whole trays of {{multiple}}.',
    },
  },
  permissions: {
    camera: {
      title: 'Use the camera?',
      reason:
        'The camera reads the code on a pot cup. No picture is stored or sent.',
    },
    bluetooth: {
      title: 'Use Bluetooth?',
      reason:
        'Bluetooth finds your label printer and sends it labels. Older Android phones ask for location to allow this; Lanyuan does not read your location.',
    },
    photoLibrary: {
      title: 'Save to your photos?',
      reason:
        'Lanyuan needs photo access to save the WeChat QR code. It does not read your other photos.',
    },
    notifications: {
      title: 'Get notified?',
      reason:
        'Lanyuan tells you when a request, an order or a payment changes.',
    },
  },
};
