// One Jest run for the workspace: the Node packages and the React Native app.
const babelOptions = {
  presets: [
    ['@babel/preset-env', { targets: { node: 'current' } }],
    '@babel/preset-typescript',
  ],
};

const createNodeProject = name => ({
  displayName: name,
  rootDir: `<rootDir>/packages/${name}`,
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  transform: { '\\.ts$': ['babel-jest', babelOptions] },
});

export default {
  projects: [
    ...['shared', 'model', 'tools'].map(createNodeProject),
    '<rootDir>/packages/mobile',
  ],
  testTimeout: 60_000,
};
