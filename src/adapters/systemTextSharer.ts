import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import type { TextSharer } from '../ports/TextSharer';

export const systemTextSharer: TextSharer = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async copyText(text) {
    Clipboard.setString(text);
  },
};
