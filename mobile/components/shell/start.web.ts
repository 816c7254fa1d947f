/* eslint-disable @typescript-eslint/no-require-imports -- `import()` would make scripts of their own */

// Not from the script's top level: a stack trace through it has Chromium parse the whole script again.
queueMicrotask(() => {
  // It installs the loader that `import()` needs.
  require('expo');
  // These two send for their files, which then arrive while the rest runs.
  require('./useTexts');
  require('@/theme/fonts');
  require('@/services/pageGuard');
  require('expo-router/entry');
  // Every start shows these. As scripts of their own, each would wait for the one before it.
  require('@/app/_layout');
  require('@/app/(tabs)/_layout');
  require('@/app/(tabs)/index');
});
