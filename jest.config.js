const SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
  'color',
  'lucide-react-native',
  'standard-navigation',
];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['lib', 'components', 'navigation', 'supabase/functions/_shared'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/native/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
});

/** The whole app, on the demo of a local Supabase. */
const screensOn = (platform) => ({
  ...phone(platform),
  displayName: `${platform}-screens`,
  roots: ['test/native'],
  resolver: 'react-native-worklets/jest/resolver',
  globalSetup: './test/native/globalSetup.js',
  globalTeardown: './test/api/globalTeardown.js',
  setupFilesAfterEnv: ['./test/native/setup.js', './test/native/device.js'],
});

const onNode = (name) => ({
  displayName: name,
  roots: [`test/${name}`],
  transform: { '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/transform-modules-commonjs'] }] },
});

export default {
  projects: [
    ...['ios', 'android'].flatMap((platform) => [phone(platform), screensOn(platform)]),
    onNode('release'),
    {
      ...onNode('api'),
      globalSetup: './test/api/globalSetup.js',
      globalTeardown: './test/api/globalTeardown.js',
      setupFilesAfterEnv: ['./test/api/setup.js'],
    },
  ],
};
