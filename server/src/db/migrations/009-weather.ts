export const weather = /* sql */ ``;
