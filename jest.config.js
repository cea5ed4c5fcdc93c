const aliases = {
  '^@domain/(.*)$': '<rootDir>/supabase/functions/_shared/domain/$1',
  '^@/(.*)$': '<rootDir>/$1',
};
const modulePathIgnorePatterns = ['<rootDir>/.local/', '<rootDir>/dist/'];

const dropClosedConnections = '<rootDir>/__tests__/support/drop-closed-connections.ts';
const esbuildTransformer = '<rootDir>/__tests__/support/esbuild-transformer.js';

const inNode = (displayName, options) => ({
  displayName,
  testEnvironment: 'node',
  moduleNameMapper: aliases,
  modulePathIgnorePatterns,
  transform: { '\\.(tsx?|mjs)$': esbuildTransformer },
  transformIgnorePatterns: ['/node_modules/(?!hucre/)'],
  ...options,
});

const onPhone = (platform) => {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [, { caller }] = transform['\\.[jt]sx?$'];
  // Metro compiles for Hermes. Without `engine`, Babel also rewrites classes and async functions.
  const babelForHermes = ['babel-jest', { caller: { ...caller, engine: 'hermes' } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/__tests__/support/native-environment.js',
    testMatch: ['<rootDir>/__tests__/native/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/native-setup.tsx', dropClosedConnections],
    // renderRouter turns fake timers on, but screens that wait for a real backend need real ones.
    fakeTimers: {
      doNotFake: [
        ...['setTimeout', 'setInterval', 'setImmediate', 'nextTick', 'queueMicrotask'],
        ...['clearTimeout', 'clearInterval', 'clearImmediate'],
      ],
    },
    modulePathIgnorePatterns,
    transform: { '\\.[jt]sx?$': babelForHermes, '\\.mjs$': esbuildTransformer },
    transformIgnorePatterns: transformIgnorePatterns.map((it) => it.replace('(?!(', '(?!(hucre|')),
    moduleNameMapper: {
      ...aliases,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
};

module.exports = {
  globalSetup: '<rootDir>/__tests__/support/jest-start.js',
  testSequencer: '<rootDir>/__tests__/support/native-first-sequencer.js',
  testTimeout: 120_000,
  // Kept-alive connections to the backend take a few seconds to close.
  openHandlesTimeout: 15_000,
  projects: [
    inNode('unit', {
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/__tests__/'],
      setupFiles: ['<rootDir>/__tests__/support/seed-properties.ts'],
    }),
    inNode('backend', {
      testMatch: ['<rootDir>/__tests__/backend/**/*.test.ts'],
      setupFilesAfterEnv: [dropClosedConnections],
      setupFiles: ['<rootDir>/__tests__/support/seed-properties.ts'],
    }),
    onPhone('ios'),
    onPhone('android'),
  ],
};
