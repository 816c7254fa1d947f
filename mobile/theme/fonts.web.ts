import { fontFiles } from './fontFiles';

for (const [family, address] of Object.entries(fontFiles)) {
  const face = new FontFace(family, `url("${address}")`, { display: 'block' });
  document.fonts.add(face);
  face.load().catch(() => undefined);
}

/** Nothing waits for the fonts: the browser hides text until they are there, or take too long. */
export const useAppFonts = (): boolean => true;
