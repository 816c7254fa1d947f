/** Few members need these, so they come with the curators' screens. */
import { desk as deDesk } from './de/desk';
import { imports as deImports } from './de/imports';
import { desk } from './en/desk';
import { imports } from './en/imports';

export const deskTexts = { de: { desk: deDesk, imports: deImports }, en: { desk, imports } };
