export const safety = /* sql */ ``;
