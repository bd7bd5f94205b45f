import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { z } from 'zod';

import { runCommand } from './commands';

/** Source maps name modules relative to the project root, with a leading slash. */
const ENTRY_MODULE = '/index.ts';
const DEVELOPMENT_MODULE_PATTERN = /^\/(dev|test)\//;

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformSchema, android: platformSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

/** Exports the production entry for iOS and Android, and inspects both bundles. */
export function findBundleProblems(): string[] {
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'check-native-'));
  try {
    runCommand('expo', 'export', '--source-maps', '--output-dir', outputDirectory);
    const metadata = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
    return Object.entries(metadata.fileMetadata).flatMap(([platform, { bundle }]) =>
      inspectBundle(platform, path.join(outputDirectory, bundle)),
    );
  } finally {
    fs.rmSync(outputDirectory, { recursive: true, force: true });
  }
}

function inspectBundle(platform: string, bundlePath: string): string[] {
  const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
  const sizeMb = fs.statSync(bundlePath).size / 1e6;
  console.log(`${platform}: ${sizeMb.toFixed(1)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source))
    .map((source) => `${platform} bundle contains ${source}`);
  // Also fails if the path format changes, after which the pattern would match nothing.
  if (!sources.includes(ENTRY_MODULE)) problems.push(`${platform} bundle lacks ${ENTRY_MODULE}`);
  if (!bundlePath.endsWith('.hbc')) problems.push(`${platform} bundle is not Hermes bytecode`);
  return problems;
}

function readJson(filePath: string): unknown {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}
