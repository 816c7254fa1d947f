import { useEffect, useState } from 'react';
import { fontFiles } from './fontFiles';

const settled = Promise.allSettled(
  Object.entries(fontFiles).map(([family, address]) => {
    const face = new FontFace(family, `url("${address}")`);
    document.fonts.add(face);
    return face.load();
  }),
);

/** True once text can be drawn. The fonts are on their way from when this module first runs. */
export function useAppFonts(): boolean {
  const [areSettled, setSettled] = useState(false);
  useEffect(() => void settled.then(() => setSettled(true)), []);
  return areSettled;
}
