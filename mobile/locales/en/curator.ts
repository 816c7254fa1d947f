export const curator = {};
