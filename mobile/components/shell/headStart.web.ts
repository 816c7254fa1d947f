/** Sends for the fonts and the likely language first, so that they arrive while the app's code runs. */
import '@/theme/fonts';
// It sets up `import()`.
import 'expo';

// Should this fail, they are asked for again when they are needed.
(/^de\b/.test(navigator.language) ? import('@/locales/de') : import('@/locales/en')).catch(
  () => {},
);
