import { z } from 'zod';

import {
  EXPECTED_IOS_BACKGROUND_MODES,
  EXPECTED_IOS_USAGE_KEYS,
  listDifferences,
} from './expected';

export const iosConfigSchema = z.object({
  infoPlist: z.looseObject({ UIBackgroundModes: z.array(z.string()).default([]) }),
  entitlements: z.looseObject({}),
});

export function findIosProblems({
  infoPlist,
  entitlements,
}: z.infer<typeof iosConfigSchema>): string[] {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));
  const backgroundModes = infoPlist.UIBackgroundModes;
  return [
    ...listDifferences('iOS usage string', usageKeys, EXPECTED_IOS_USAGE_KEYS),
    ...listDifferences('iOS background mode', backgroundModes, EXPECTED_IOS_BACKGROUND_MODES),
    ...listDifferences('iOS entitlement', Object.keys(entitlements), []),
    ...usageKeys
      .filter((key) => !isCustomUsageString(infoPlist[key]))
      .map((key) => `${key} is empty or a plugin's default text`),
  ];
}

function isCustomUsageString(value: unknown): boolean {
  return typeof value === 'string' && value !== '' && !value.includes('$(PRODUCT_NAME)');
}
