import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { copy } from './clipboard';
import type { SharingService } from './types';

export const sharing: SharingService = {
  copy,
  async shareLink({ url, message }) {
    // Android's share sheet has no field for a link.
    const content = Platform.OS === 'ios' ? { message, url } : { message: `${message}\n${url}` };
    const { action } = await Share.share(content);
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
  async shareFile({ name, mimeType, text }) {
    const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}._-]+/gu, '-'));
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
