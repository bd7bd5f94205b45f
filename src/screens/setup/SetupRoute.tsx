import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { isMode, isPhoneMode, isReleaseMode } from '@/domain/modes/modes';

import { ModeSetupScreen } from './ModeSetupScreen';
import { PhoneSetupScreen } from '../phoneTrigger/PhoneSetupScreen';
import { ShutterScreen } from '../shutter/ShutterScreen';

/** `key` gives each mode a form of its own when the route parameter changes. */
export function SetupRoute(): ReactElement {
  const { mode } = useLocalSearchParams<{ mode: string }>();
  if (isReleaseMode(mode)) return <ShutterScreen key={mode} mode={mode} />;
  if (isPhoneMode(mode)) return <PhoneSetupScreen key={mode} mode={mode} />;
  return isMode(mode) ? <ModeSetupScreen key={mode} mode={mode} /> : <Redirect href="/modes" />;
}
