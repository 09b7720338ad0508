const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the debug ids by which Sentry matches a bundle to its source map.
const config = getSentryExpoConfig(__dirname, { injectReleaseForWeb: false });

config.resolver.assetExts.push('woff2');

// The console then evaluates a module at its first use, and not in one long task at page load.
config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
