import { defineConfig } from '@playwright/test';
import { execFileSync } from 'node:child_process';

const PORT = 8099;

/** The first page load waits for Metro to bundle the whole app. */
const TIMEOUT_MS = 300_000;

export default defineConfig({
  testDir: 'e2e',
  timeout: TIMEOUT_MS,
  expect: { timeout: 20_000 },
  workers: 1,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim(),
    },
  },
  webServer: {
    command: `expo start dev --go --localhost --port ${PORT}`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
    port: PORT,
    timeout: TIMEOUT_MS,
  },
});
