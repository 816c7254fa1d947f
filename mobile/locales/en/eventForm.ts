export const eventForm = {};
