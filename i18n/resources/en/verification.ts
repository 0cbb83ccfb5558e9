export const verification = {
  title: 'Verify a plant',
  subtitle: 'Scan the code on the pot cup',
  codeLabel: 'Or type the code',
  codeHint: '12 to 20 letters and digits',
  submit: 'Check code',
  codeErrors: {
    empty: 'Type the code printed on the cup.',
    invalidCharacter: 'A cup code has only letters and digits.',
    tooShort: 'Too short: a cup code has at least 12 letters and digits.',
    tooLong: 'Too long: a cup code has at most 20 letters and digits.',
  },
  scanner: {
    label: 'Camera view. Point it at the QR code on the cup.',
    torchOn: 'Turn torch on',
    torchOff: 'Turn torch off',
    foreignTitle: 'This is not a Lanyuan cup code',
    foreignMessage: 'If it is on a cup, type the code printed beside it.',
    sameCode: 'You just checked this cup.',
    checkAgain: 'Check again',
    consentTitle: 'Scanning is off',
    consentMessage:
      'The camera starts only after you agree to the privacy policy. You can still type the code.',
    promptTitle: 'Scan with your camera',
    promptMessage:
      'The camera only reads the QR code. No picture is saved or uploaded.',
    allow: 'Turn on camera',
    deniedTitle: 'Camera access is off',
    deniedMessage:
      'Allow the camera in Settings to scan, or type the code below.',
    failedTitle: 'The camera is not available',
    failedMessage: 'Type the code below instead.',
  },
  result: {
    title: 'Result',
    headings: {
      genuine: 'Genuine plant',
      repeat: 'Checked before',
      notFound: 'Code not found',
      revoked: 'Code withdrawn',
      failed: 'The check did not finish',
      limited: 'Too many attempts',
    },
    explanations: {
      genuine: 'You are the first to check this code.',
      repeat:
        'This code has been checked {{queryCount}} times, first on {{date}}. If that was not you, the cup may be a copy.',
      notFound:
        'Lanyuan has not issued this code. Compare it with the cup; if they match, ask the seller where the plant is from.',
      revoked:
        'Lanyuan has withdrawn this code, so it no longer proves that a plant is genuine. Ask the seller where the plant is from.',
      failed:
        'We did not get an answer, so this says nothing about the plant. Retrying will not count twice.',
      limited:
        'Too many unknown codes were checked from your network. Try again in a minute.',
    },
    code: 'Code',
    batch: 'Batch',
    nursery: 'Nursery',
    produced: 'Produced',
    firstChecked: 'First checked',
    timesChecked: 'Times checked',
    checkAnother: 'Check another',
    editCode: 'Edit the code',
    report: 'Report to Lanyuan',
  },
};
