import type { ReactElement } from 'react';

import type { DropletParams } from '@/domain/modes/droplet';
import { listValveOpenings } from '@/domain/planning/valveOpenings';

import { BarList } from './BarList';

export function DropletTimeline({ params }: { params: DropletParams }): ReactElement {
  const { drops, triggerDelayMs } = params;
  const openings = listValveOpenings(drops);
  const durationMs = Math.max(triggerDelayMs, ...openings.map(({ endMs }) => endMs));
  const dropBars = openings.map(({ startMs, endMs }, index) => ({
    label: `Drop ${index + 1}`,
    value: `${startMs}–${endMs} ms`,
    start: startMs / durationMs,
    end: endMs / durationMs,
  }));
  const shotPosition = triggerDelayMs / durationMs;
  const shotBar = {
    label: 'Shot',
    value: `${triggerDelayMs} ms`,
    start: shotPosition,
    end: shotPosition,
  };
  return <BarList bars={[...dropBars, shotBar]} />;
}
