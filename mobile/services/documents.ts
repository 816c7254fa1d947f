import { getDocumentAsync } from 'expo-document-picker';
import { readDocument } from './readDocument';
import type { DocumentService } from './types';

export const documents: DocumentService = {
  async pick() {
    // No filter by type: mail apps and cloud drives give CSV files all sorts of them.
    const { assets } = await getDocumentAsync({ base64: false });
    const asset = assets?.[0];
    return asset
      ? { name: asset.name, size: asset.size ?? 0, read: () => readDocument(asset) }
      : null;
  },
};
