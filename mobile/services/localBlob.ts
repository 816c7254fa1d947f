import { File } from 'expo-file-system';

/** A file on this device, in the form that `fetch` can upload. */
export const localBlob = async (uri: string): Promise<Blob> => new File(uri);
