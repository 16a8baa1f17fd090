import type {sticker as english} from '../en/sticker';

export const sticker: typeof english = {
  title: 'Stika',
  heading: 'Weka alama kwenye mzigo',
  registered: 'Mzigo umesajiliwa',
  instruction: 'Bandika hii, au andika namba kwenye boksi.',
  imageLabel: 'Stika yenye QR ya mzigo {{code}}, unaokwenda {{city}}',
  share: 'Chapisha au tuma',
  shareFailed: 'Stika haikutumwa. Jaribu tena, au andika namba kwenye boksi.',
  handToCarrier: 'Kabidhi kwa msafirishaji',
  viewParcel: 'Angalia mzigo',
};
