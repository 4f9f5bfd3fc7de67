import { execFileSync } from 'node:child_process';

/** Runs the Expo CLI offline in `projectDirectory`, and returns its standard output. */
export function runExpoCli(projectDirectory: string, cliArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: projectDirectory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}
