import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');
export const DEMO_PHOTO_DIRECTORY = path.join(
  PROJECT_DIRECTORY,
  'dev/demo/photos',
);

/** Everything that development and tests write. Git ignores it. */
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, '.dev');

export const REACT_NATIVE_CLI_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/react-native/cli.js',
);
