import { copy } from './clipboard';
import type { SharingService } from './types';

const DOWNLOAD_MS = 60_000;

export const sharing: SharingService = {
  copy,
  async shareLink({ url, message }) {
    try {
      await navigator.share({ text: message, url });
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') return 'dismissed';
      // The browser has no share sheet, or withholds it.
      await copy(url);
      return 'copied';
    }
  },
  async shareFile({ name, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_MS);
  },
};
