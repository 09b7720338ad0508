const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');

// Sentry adds a debug id to each bundle, which matches it to its source map. The console has no
// Sentry, and the id's stack trace would make the browser parse the bundle a second time.
const isConsoleBuild = process.env.npm_lifecycle_event === 'build:console';
const config = isConsoleBuild
  ? getDefaultConfig(__dirname)
  : getSentryExpoConfig(__dirname, { injectReleaseForWeb: false, includeWebReplay: false });

config.resolver.assetExts.push('woff2');

// The console then evaluates a module at its first use, and not in one long task at page load.
config.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

module.exports = config;
