import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from '../platform';

const A4_POINTS = { width: 595, height: 842 };
/** Android takes the margins from the document's `@page` rule instead. */
const IOS_MARGIN_POINTS = { top: 40, right: 40, bottom: 40, left: 40 };

export const sharing: Sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_POINTS, margins: IOS_MARGIN_POINTS });
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareDownload({ url, headers, fileName, mimeType, onProgress }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), {
      headers,
      idempotent: true,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
    await shareAsync(file.uri, { mimeType });
  },
};
