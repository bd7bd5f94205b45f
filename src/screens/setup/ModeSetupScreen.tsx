import type { ReactElement } from 'react';

import { type Mode, MODES } from '@/domain/modes/modes';
import { ButtonRow } from '@/ui/ButtonRow';

import { ModeFields } from './ModeFields';
import { OutputSection } from './OutputSection';
import { useRememberedModeForm } from './useModeForm';
import { CalibrationSection } from '../calibration/CalibrationSection';
import { StackScreen } from '../common/StackScreen';
import { StartBlockerBanner } from '../common/StartBlockerBanner';
import { StartSessionButton } from '../common/StartSessionButton';
import { DropletAssistantLink } from '../dropletAssistant/DropletAssistantLink';
import { PlanSection } from '../plan/PlanSection';
import { SavePresetButton } from '../presets/SavePresetButton';

export function ModeSetupScreen({ mode }: { mode: Mode }): ReactElement {
  const form = useRememberedModeForm(mode);
  const { config } = form;
  return (
    <StackScreen
      title={MODES[mode].title}
      helpPage={mode}
      footer={
        <ButtonRow>
          <SavePresetButton config={config} />
          <StartSessionButton label="Start" config={config} />
        </ButtonRow>
      }
    >
      <StartBlockerBanner />
      <ModeFields form={form} />
      <CalibrationSection form={form} />
      {mode === 'droplet' && <DropletAssistantLink form={form} />}
      {config && <PlanSection config={config} />}
      <OutputSection form={form} />
    </StackScreen>
  );
}
