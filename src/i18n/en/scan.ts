export const scan = {
  title: 'Scan sticker',
  instruction: 'Point the camera at the QR code',
  checkInstruction: 'Scan the sticker to check that it is\n{{code}}',
  searching: 'Finding {{code}}',
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  typeCode: 'Type the code',
  codeLabel: 'Parcel code',
  codeHint: 'It is printed above the QR code, like MWZ-\u20607K4Q.',
  codeRequired: 'Enter the parcel code.',
  codeInvalid: 'A code has 3 letters and then 4 characters, like MWZ-\u20607K4Q.',
  find: 'Find parcel',
  check: 'Check code',
  scanAgain: 'Scan again',
  denied: {
    title: 'The camera is off',
    message: 'Allow the camera to scan stickers, or type the code.',
    allow: 'Allow camera',
  },
  foreign: {
    title: 'Not a Kabidhi sticker',
    message:
      'This QR code is for something else. Look for the sticker with a code like MWZ-\u20607K4Q.',
  },
  unknown: {
    title: 'Not one of your parcels',
    message:
      "This code is not in your account. It may be another seller's parcel, so check the name on the sticker.",
  },
  match: {title: 'The sticker matches', message: 'This is the right parcel.'},
  mismatch: {
    title: "The sticker doesn't match",
    message: 'You are looking for {{expectedCode}}. This sticker belongs to a different parcel.',
  },
  failure: {title: "Couldn't look it up"},
};
