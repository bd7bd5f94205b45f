// Checks what a native build would contain, without Xcode or the Android SDK.
import { z } from 'zod';

import { androidConfigSchema, findAndroidProblems } from './android';
import { findBundleProblems } from './bundles';
import { runJsonCommand } from './commands';
import { findIosProblems, iosConfigSchema } from './ios';

const introspectionSchema = z.object({
  _internal: z.object({
    modResults: z.object({ ios: iosConfigSchema, android: androidConfigSchema }),
  }),
});

function reportProblems(checkName: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  problems.forEach((problem) => console.log(`  ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
}

async function runChecks(): Promise<void> {
  const introspection = runJsonCommand('expo', 'config', '--type', 'introspect');
  const { ios, android } = introspectionSchema.parse(introspection)._internal.modResults;
  reportProblems('iOS configuration', findIosProblems(ios));
  reportProblems('Android manifest', await findAndroidProblems(android));
  reportProblems('production bundles', findBundleProblems());
}

void runChecks();
