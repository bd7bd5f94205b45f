import { execFileSync } from 'node:child_process';

/** Runs an installed package's command and returns its standard output. Throws if it fails. */
export function runCommand(...commandArguments: string[]): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

export function runJsonCommand(...commandArguments: string[]): unknown {
  return JSON.parse(runCommand(...commandArguments, '--json'));
}
