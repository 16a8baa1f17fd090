export const sticker = {
  title: 'Sticker',
  heading: 'Label the parcel',
  registered: 'Parcel registered',
  instruction: 'Stick this on, or write the code on the box.',
  imageLabel: 'Sticker with the QR code of parcel {{code}}, going to {{city}}',
  share: 'Print or share',
  shareFailed: 'The sticker could not be shared. Try again, or write the code on the box.',
  handToCarrier: 'Hand to carrier',
  viewParcel: 'View parcel',
};
