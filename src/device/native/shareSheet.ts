import Share from 'react-native-share';
import type {ShareSheet} from '../types';

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  async shareFile({uri, mimeType}) {
    await Share.open({url: uri, type: mimeType, failOnCancel: false});
  },
};
