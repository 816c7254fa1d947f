export const availability = /* sql */ ``;
