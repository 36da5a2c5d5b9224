import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  'flatbush',
  'flatqueue',
  'robust-predicates',
  'clipper2-ts',
  '@noble',
];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/test/{acceptance,screens}/*.test.tsx',
      '<rootDir>/src/adapters/native/*.test.{ts,tsx}',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.ts'],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      'node_modules/@react-native/babel-preset',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Jest has no XMLHttpRequest, so axios needs its Node build.
      '^axios$': require.resolve('axios'),
    },
  };
}

export default { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
