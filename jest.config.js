module.exports = {
  roots: ['<rootDir>/test/unit'],
  testEnvironment: 'node',
  testTimeout: 120_000,
  // The caller matches Metro's, so tests run the code as it is compiled for Hermes.
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', platform: 'ios', engine: 'hermes' },
      },
    ],
  },
};
