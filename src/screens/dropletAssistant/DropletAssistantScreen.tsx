import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { proposeFirstRange } from '@/domain/droplet/rangeProposals';
import {
  countFrames,
  estimateSweepDurationMs,
  MAX_FRAME_COUNT,
  SWEEP_FIELDS,
  sweepPlanSchema,
} from '@/domain/droplet/sweep';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLastConfig } from '@/store/presetSelectors';
import { startSweep } from '@/store/sweep/startSweep';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Stats } from '@/ui/Stats';

import { DelayEstimate } from './DelayEstimate';
import { OutputProblemBanner } from './OutputProblemBanner';
import { useAssistantNavigation } from './useAssistantNavigation';
import { formatWholeSeconds } from '../common/sessionText';
import { StackScreen } from '../common/StackScreen';
import { StartBlockerBanner } from '../common/StartBlockerBanner';
import { useCanStart } from '../common/useCanStart';
import { FormFields } from '../form/FormFields';
import { useCalculatorForm } from '../tools/useCalculatorForm';

/** Works on the values of the Droplet setup screen. */
export function DropletAssistantScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const config = useAppSelector((state) => selectLastConfig(state, 'droplet'));
  const canStart = useCanStart(config);
  const { adoptDelay } = useAssistantNavigation(config);
  const storedPlan = useAppSelector((state) => state.calculators.sweepPlan);
  const form = useCalculatorForm('sweepPlan', SWEEP_FIELDS, sweepPlanSchema);
  const plan = form.values;

  function setRange(fallTimeMs: number): void {
    if (config.mode === 'droplet')
      form.loadValues({ ...storedPlan, ...proposeFirstRange(fallTimeMs, config.params.drops) });
  }

  function handleStart(): void {
    const sessionId = plan && dispatch(startSweep(config, plan));
    if (sessionId) router.replace(`/session/${sessionId}`);
  }

  return (
    <StackScreen
      title="Droplet assistant"
      helpPage="dropletAssistant"
      footer={<Button label="Start sweep" disabled={!canStart || !plan} onPress={handleStart} />}
    >
      <StartBlockerBanner />
      <OutputProblemBanner config={config} />
      <DelayEstimate onAdopt={adoptDelay} onSetRange={setRange} />
      <Section title={`Sweep of up to ${MAX_FRAME_COUNT} frames`}>
        <FormFields form={form} />
        {plan && (
          <Card>
            <Stats
              stats={[
                { label: 'Frames', value: `${countFrames(plan)}` },
                { label: 'Takes about', value: formatWholeSeconds(estimateSweepDurationMs(plan)) },
              ]}
            />
          </Card>
        )}
      </Section>
    </StackScreen>
  );
}
