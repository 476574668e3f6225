const { getSentryExpoConfig } = require('@sentry/react-native/metro');

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Settings are compiled into the files that Metro caches, so a release could otherwise ship a test run's.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
);

// A module then runs when it is first used, rather than before the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

config.resolver.assetExts.push('wasm', 'woff2');
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.local[\\/]test[\\/]/].flat();

// Only the development tooling sets this address, so no release can reach the fake payment sheet.
if (process.env.EXPO_PUBLIC_FAKES_URL) {
  const resolve = config.resolver.resolveRequest;
  config.resolver.resolveRequest = (context, name, platform) => {
    const isApp = name === './App' && context.originModulePath === require.resolve('./index.js');
    return resolve(context, isApp ? './dev/app/DevApp' : name, platform);
  };
}

module.exports = config;
