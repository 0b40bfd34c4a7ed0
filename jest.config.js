// These packages ship untranspiled JSX or ES modules.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@notifee',
  '@invertase',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: {
      name: 'metro',
      bundler: 'metro',
      platform,
      supportsReactCompiler: true,
    },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: 'frontend',
    roots: ['<rootDir>/src', '<rootDir>/../tests/app'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/../tests/app/support/setup.ts'],
    transform: {
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    ],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 60_000,
};
