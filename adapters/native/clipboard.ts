import Clipboard from '@react-native-clipboard/clipboard';

import type {ClipboardAdapter} from '../system';

export const clipboardAdapter: ClipboardAdapter = {
  setText: text => Clipboard.setString(text),
};
