import type { localBlob as onPhones } from './localBlob';

export const localBlob: typeof onPhones = async (uri) => (await fetch(uri)).blob();
