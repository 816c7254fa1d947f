const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser's QR decoder ships with the app's other assets.
config.resolver.assetExts.push('wasm');

// A browser finds its server by itself. Only here is it known which platform is being bundled.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, build, ...rest) => {
  if (!build.dev && build.platform !== 'web' && !process.env.EXPO_PUBLIC_API_URL) {
    throw new Error('A release for phones needs the server’s address in EXPO_PUBLIC_API_URL.');
  }
  return getTransformOptions(entries, build, ...rest);
};

module.exports = config;
