import type { readDocument as onPhones } from './readDocument';

export const readDocument: typeof onPhones = ({ file }) => new Response(file).arrayBuffer();
