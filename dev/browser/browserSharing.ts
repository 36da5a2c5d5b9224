import axios from 'axios';
import type { Sharing } from '@/adapters/platform';
import { showNotice } from '../client/notices';

export const browserSharing: Sharing = {
  shareText: async (text) =>
    showNotice({ source: 'Share sheet', title: 'A phone would share this text', body: text }),

  async sharePdf(html) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    showNotice({
      source: 'Share sheet',
      title: 'The report opened in a new tab',
      body: 'Print it to get the PDF.',
    });
  },

  async shareDownload({ url, headers, fileName, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      headers,
      responseType: 'blob',
      onDownloadProgress: ({ loaded }) => onProgress(loaded),
    });
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(data),
      download: fileName,
    }).click();
  },
};
