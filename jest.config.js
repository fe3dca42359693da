const {availableParallelism} = require('node:os');

const esModules =
  'flatbush|flatqueue|kdbush|geokdbush|tinyqueue|encoding-sniffer|@exodus';

module.exports = {
  testTimeout: 60_000,
  // Jest's default leaves one core idle. More than 4 could exceed PostgreSQL's 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      globalSetup: '<rootDir>/test/faults/buildRelease.ts',
      // Global lookups are slow in Jest's VM context, and route matching calls `Math` in hot loops.
      sandboxInjectedGlobals: ['Math'],
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/app/'],
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', {targets: {node: 'current'}}],
              '@babel/preset-typescript',
              ['@babel/preset-react', {runtime: 'automatic'}],
            ],
          },
        ],
      },
      transformIgnorePatterns: [`node_modules/(?!(${esModules})/)`],
    },
    '<rootDir>/test/app/jest.config.js',
  ],
};
