import type { ReactElement } from 'react';

import { type Mode, MODES } from '@/domain/modes/modes';
import { ButtonRow } from '@/ui/ButtonRow';

import { ModeFields } from './ModeFields';
import { OutputSection } from './OutputSection';
import { useRememberedModeForm } from './useModeForm';
import { CalibrationSection } from '../calibration/CalibrationSection';
import { DropletAssistantLink } from '../dropletAssistant/DropletAssistantLink';
import { PlanSection } from '../plan/PlanSection';
import { SavePresetButton } from '../presets/SavePresetButton';
import { HelpButton } from '../shared/HelpButton';
import { StackScreen } from '../shared/StackScreen';
import { StartBlockerBanner } from '../shared/StartBlockerBanner';
import { StartSessionButton } from '../shared/StartSessionButton';

export function ModeSetupScreen({ mode }: { mode: Mode }): ReactElement {
  const form = useRememberedModeForm(mode);
  const { config } = form;
  return (
    <StackScreen
      title={MODES[mode].title}
      headerAction={<HelpButton page={mode} />}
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
