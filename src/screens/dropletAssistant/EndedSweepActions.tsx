import type { ReactElement } from 'react';

import { proposeFinerRange } from '@/domain/droplet/rangeProposals';
import { getFrameDelayMs, type SweepPlan } from '@/domain/droplet/sweep';
import type { ModeConfig } from '@/domain/modes/modes';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';

import { useAssistantNavigation } from './useAssistantNavigation';

interface EndedSweepActionsProps {
  config: ModeConfig;
  plan: SweepPlan;
  /** Null until the user has picked a frame. */
  frameNumber: number | null;
}

export function EndedSweepActions(props: EndedSweepActionsProps): ReactElement {
  const { config, plan, frameNumber } = props;
  const { adoptDelay, openAssistant } = useAssistantNavigation(config);
  if (frameNumber === null) return <Button label="Run again" onPress={() => openAssistant(plan)} />;

  const delayMs = getFrameDelayMs(plan, frameNumber);
  const finerRange = proposeFinerRange(plan, frameNumber);
  return (
    <ButtonRow>
      {finerRange && (
        <Button
          variant="secondary"
          label="Sweep finer"
          onPress={() => openAssistant({ ...plan, ...finerRange })}
        />
      )}
      <Button label={`Use ${delayMs} ms`} onPress={() => adoptDelay(delayMs)} />
    </ButtonRow>
  );
}
