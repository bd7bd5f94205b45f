import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { isReleaseMode, type ReleaseMode } from '@/domain/modes/modes';
import { RELEASE_MODES } from '@/domain/modes/releaseModes';
import { useAppSelector } from '@/store/hooks';
import { selectDeviceSession } from '@/store/sessions/sessionSelectors';
import { ChipGroup } from '@/ui/ChipGroup';

import { ReleaseControl } from './ReleaseControl';
import { SingleShotControl } from './SingleShotControl';
import { StackScreen } from '../common/StackScreen';
import { StartBlockerBanner } from '../common/StartBlockerBanner';
import { SavePresetButton } from '../presets/SavePresetButton';
import { SessionBanners } from '../session/SessionBanners';
import { ModeFields } from '../setup/ModeFields';
import { OutputSection } from '../setup/OutputSection';
import { useRememberedModeForm } from '../setup/useModeForm';

const MODE_OPTIONS = Object.values(RELEASE_MODES).map(({ mode, title }) => ({
  value: mode,
  label: title,
}));

/** The seven release modes as one remote, which stays on screen while they run. */
export function ShutterScreen({ mode }: { mode: ReleaseMode }): ReactElement {
  const router = useRouter();
  const form = useRememberedModeForm(mode);
  const deviceSession = useAppSelector(selectDeviceSession);
  const session =
    deviceSession && isReleaseMode(deviceSession.config.mode) ? deviceSession : undefined;
  const runningSession = session?.kind === 'device' ? session : undefined;
  return (
    <StackScreen
      title="Shutter"
      helpPage="shutter"
      footer={
        mode === 'single' && !runningSession ? (
          <SingleShotControl />
        ) : (
          <ReleaseControl config={form.config} runningSession={runningSession} />
        )
      }
    >
      <ChipGroup
        label="Release mode"
        options={MODE_OPTIONS}
        selection={mode}
        onSelect={(newMode) => router.setParams({ mode: newMode })}
      />
      {session ? <SessionBanners session={session} /> : <StartBlockerBanner />}
      <ModeFields form={form} />
      {form.paramsForm.fields.length > 0 && <SavePresetButton config={form.config} />}
      <OutputSection form={form} />
    </StackScreen>
  );
}
