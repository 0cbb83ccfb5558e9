export const legal = {
  effectiveDate: 'In effect from {{date}}',
  consent: {
    title: 'Welcome to Lanyuan',
    introduction:
      'Before you start, here is how the app uses your information.',
    details:
      'We keep what is needed for your application, account and orders. There is no advertising or tracking.',
    permissions:
      'Camera, photos, Bluetooth and notifications are asked for only when you use them.',
    components:
      'The code scanner (Google ML Kit, on Android) and the map (Mapbox) send device information to their makers. They start only after you agree.',
    declineNote:
      'If you decline, you can still browse and check a code by typing it.',
    agree: 'Agree and continue',
    decline: 'Decline',
    review: 'Review and agree',
    withdraw: 'Withdraw consent',
    withdrawn: 'Consent withdrawn. The camera and the map are off.',
  },
  privacy: {
    title: 'Privacy policy',
    summary:
      'This policy says what Lanyuan collects through this app, why, and what you can do about it. We show no advertising, build no profiles and sell no data.',
    sections: {
      collected: {
        heading: 'What we collect',
        body: [
          'Browsing. The catalogue and articles need no account. Our server receives your network address and the page or search that you ask for, as it must to answer.',
          'Checking a code. We record the code, how often it was checked and when it was first checked, but not who checked it. When a code is unknown, we briefly keep your network address to stop people guessing codes.',
          'Applying to join. We keep your name, mobile number, region, planned scale and message so that a franchise manager can reply. We briefly keep your network address to stop automated applications.',
          'SMS codes. When you ask for a code, we keep the mobile number for a day, whether or not it has an account, and briefly keep your network address, to limit how many codes are sent.',
          'Your grower account. We keep your account name, display name, mobile number, a hash of your password, your sessions and failed sign-ins, delivery addresses, purchase requests, orders, payment records and notifications, to carry out your franchise agreement.',
        ].join('\n'),
      },
      onPhone: {
        heading: 'What stays on your phone',
        body: 'Your settings, cart, label draft, printer settings, print history, application receipt, unfinished code checks and the pages saved for offline reading are stored on this phone. Your session is kept in the phone’s secure storage.',
      },
      permissions: {
        heading: 'Permissions',
        body: [
          'Each permission is asked for when you first use its feature. Refusing one turns off that feature alone, and you can change your mind in the phone’s settings.',
          'Camera. Reads the QR code on a pot cup. Pictures are neither saved nor uploaded.',
          'Photos. Saves our WeChat QR code to your library. The app does not read your other photos.',
          'Bluetooth. Finds and connects to a label printer. Android 11 and earlier require the location permission for this; the app does not read your location.',
          'Notifications. Tells you when a request, order or payment changes.',
          'Clipboard. The app writes to it when you tap Copy, and never reads it by itself.',
        ].join('\n'),
      },
      components: {
        heading: 'Third-party components',
        body: [
          'These two components start only after you agree to this policy. Their makers may process data outside mainland China.',
          'Google ML Kit (Google LLC, Android only) recognises QR codes on the phone. It sends Google device and app information, an installation identifier and performance figures, but no pictures. See policies.google.com/privacy.',
          'Mapbox Maps SDK (Mapbox, Inc.) draws the map on the Contact page. Mapbox receives your network address, device and app information and an identifier that it uses to count users. Its location telemetry is switched off. See mapbox.com/legal/privacy.',
          'When you tap Navigate or open a link, the app that you choose applies its own policy.',
        ].join('\n'),
      },
      recipients: {
        heading: 'Who else receives your information',
        body: 'Your franchise manager and our back-office staff see your application, account and orders. Nurseries and carriers receive the contact and address needed to deliver an order. Our SMS provider receives your mobile number to send a code, and our mail provider carries applications and purchase requests to our staff. We disclose information to authorities only where the law requires it.',
      },
      retention: {
        heading: 'How long we keep it',
        body: [
          'We keep an application until you ask us to delete it or we no longer need it to follow up, account information while your account exists, and notifications for 180 days. After you delete your account, orders and payment records are kept without your name or contact details, for as long as accounting and tax law requires.',
          'Information travels encrypted, passwords are stored only as hashes, and changes made by staff are logged.',
        ].join('\n'),
      },
      rights: {
        heading: 'Your rights',
        body: [
          'You can see and edit your addresses, change your password and delete your account under Me. You can withdraw your consent at the end of this page, which turns off the camera and the map.',
          'To get a copy of your information, correct it, delete an application or make a complaint, contact us. We reply within 15 working days.',
        ].join('\n'),
      },
      children: {
        heading: 'Children',
        body: 'Accounts and applications are for adults in the orchid trade. We do not knowingly collect information from anyone under 14.',
      },
      changes: {
        heading: 'Changes',
        body: 'A new version of this policy comes with an update of the app and shows its date at the top.',
      },
    },
  },
  terms: {
    title: 'Terms of use',
    summary:
      'These terms apply to everyone who uses the Lanyuan app. If you are a franchised grower, your franchise agreement comes first wherever the two differ.',
    sections: {
      content: {
        heading: 'Catalogue and articles',
        body: 'Orchids are living plants, so colour, size and flowering time vary with growing conditions. Pictures and articles are guidance. Try any advice on a few plants first.',
      },
      accounts: {
        heading: 'Accounts',
        body: [
          'Lanyuan issues accounts to franchised growers and decides which sections each can use. Keep your password to yourself, and tell your franchise manager at once if someone else may know it.',
          'Sending an application to join does not create a franchise or an account.',
        ].join('\n'),
      },
      orders: {
        heading: 'Requests and orders',
        body: [
          'Prices and arrival months are specific to your account and confidential. A purchase request becomes an order only when Lanyuan accepts and converts it. You can cancel a request in the app until its review begins.',
          'The app takes no payments. It shows the deposits, balances, refunds and settlements that our staff record. If a figure looks wrong, tell your franchise manager.',
        ].join('\n'),
      },
      codes: {
        heading: 'Checking a code',
        body: 'A result shows what our records hold for a code and how often it has been checked. A code can be copied, so treat an earlier check that you did not make as a warning. A result is no guarantee of a plant’s health.',
      },
      varieties: {
        heading: 'Variety rights',
        body: 'Varieties marked Patented are protected. They may not be propagated for sale without written permission. The app’s pictures and text belong to Lanyuan or its licensors.',
      },
      fairUse: {
        heading: 'Fair use',
        body: 'Do not guess, copy or forge cup codes, use another person’s account, or disrupt the service. We may limit or suspend access when this happens.',
      },
      liability: {
        heading: 'Availability and liability',
        body: 'The service may be interrupted for maintenance or by network faults, and pages saved for offline reading may be out of date. Check a test label before printing a batch. Nothing in these terms limits a liability or a right that the law does not allow us to limit.',
      },
      law: {
        heading: 'Law and changes',
        body: 'These terms are governed by the law of the People’s Republic of China. We will try to settle a dispute by agreement first; failing that, either side may go to a court with jurisdiction. A new version comes with an update of the app and shows its date at the top.',
      },
    },
  },
};
