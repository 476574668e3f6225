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
  roots: ['lib', 'components', 'test/native', 'supabase/functions/_shared'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/native/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${SHIPPED_UNCOMPILED.join('|')})`],
});

export default {
  projects: [
    phone('ios'),
    phone('android'),
    {
      displayName: 'api',
      roots: ['test/api'],
      globalSetup: './test/api/globalSetup.js',
      globalTeardown: './test/api/globalTeardown.js',
      setupFilesAfterEnv: ['./test/api/setup.js'],
      transform: { '\\.js$': ['babel-jest', { configFile: false, plugins: ['@babel/transform-modules-commonjs'] }] },
    },
  ],
};
