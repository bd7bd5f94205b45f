import { XML } from 'expo/config-plugins';
import fs from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { runJsonCommand } from './commands';
import { EXPECTED_ANDROID_PERMISSIONS, listDifferences } from './expected';

/** The XML parser puts an element's attributes under `$`. */
const elementsSchema = z.array(z.object({ $: z.record(z.string(), z.string()) })).default([]);

const permissionsSchema = z.object({
  'uses-permission': elementsSchema,
  'uses-permission-sdk-23': elementsSchema,
});

export const androidConfigSchema = z.object({
  manifest: z.object({ manifest: permissionsSchema.extend({ application: elementsSchema }) }),
});

const projectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(projectSchema).default([]) })),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: projectSchema }) })),
});

type ManifestPermissions = z.infer<typeof permissionsSchema>;

export async function findAndroidProblems(
  config: z.infer<typeof androidConfigSchema>,
): Promise<string[]> {
  const { manifest } = config.manifest;
  const libraryManifests = await Promise.all(listLibraryManifestPaths().map(readPermissions));
  const permissions = mergePermissions('uses-permission', manifest, libraryManifests);
  const sdk23Permissions = mergePermissions('uses-permission-sdk-23', manifest, libraryManifests);
  const problems = [
    ...listDifferences('Android permission', permissions, EXPECTED_ANDROID_PERMISSIONS),
    ...listDifferences('uses-permission-sdk-23 element', sdk23Permissions, []),
  ];

  const scanPermission = manifest['uses-permission'].find(
    ({ $ }) => $['android:name'] === 'android.permission.BLUETOOTH_SCAN',
  );
  if (scanPermission?.$['android:usesPermissionFlags'] !== 'neverForLocation') {
    problems.push('BLUETOOTH_SCAN lacks neverForLocation, so a scan needs the location permission');
  }
  const allowBackup = manifest.application[0]?.$['android:allowBackup'];
  if (allowBackup !== 'false') problems.push(`android:allowBackup=${allowBackup}, expected false`);
  return problems;
}

/** Gradle's manifest merge: the union of all declarations, less those that the app removes. */
function mergePermissions(
  tagName: keyof ManifestPermissions,
  appManifest: ManifestPermissions,
  libraryManifests: ManifestPermissions[],
): string[] {
  const removedNames = appManifest[tagName]
    .filter(({ $ }) => $['tools:node'] === 'remove')
    .map(({ $ }) => $['android:name']);
  return [appManifest, ...libraryManifests]
    .flatMap((manifest) => manifest[tagName])
    .flatMap(({ $ }) => $['android:name'] ?? [])
    .filter((name) => !removedNames.includes(name));
}

/** Covers autolinked npm packages. Only Gradle can fetch their Maven dependencies. */
function listLibraryManifestPaths(): string[] {
  const { modules } = expoModulesSchema.parse(runAutolinking('resolve'));
  const { dependencies } = reactNativeModulesSchema.parse(runAutolinking('react-native-config'));
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].flatMap(({ sourceDir }) => findManifestPath(sourceDir) ?? []);
}

/** A library that has both files builds with the first, on Android Gradle Plugin 7.3 and later. */
function findManifestPath(projectDirectory: string): string | undefined {
  return ['AndroidManifestNew.xml', 'AndroidManifest.xml']
    .map((fileName) => path.join(projectDirectory, 'src/main', fileName))
    .find((manifestPath) => fs.existsSync(manifestPath));
}

function runAutolinking(subcommand: string): unknown {
  return runJsonCommand('expo-modules-autolinking', subcommand, '--platform', 'android');
}

async function readPermissions(manifestPath: string): Promise<ManifestPermissions> {
  const { manifest } = await XML.readXMLAsync({ path: manifestPath });
  // An element without attributes and children is parsed as a string.
  return permissionsSchema.parse(typeof manifest === 'string' ? {} : manifest);
}
