import { runExpo } from '@bus/dev-server/expo-cli';
import { runCommand } from '@bus/server/commands/process';

// A development bundle, so that React's warnings reach the console, where the tests check for them.
await runCommand(() =>
  runExpo('dev/mobile', ['export', '--platform', 'web', '--dev', '--no-minify'], {
    EXPO_PUBLIC_API_URL: '/',
  }),
);
