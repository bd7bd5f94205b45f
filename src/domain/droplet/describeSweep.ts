import type { SweepPlan } from './sweep';
import { formatDuration } from '../format/formatDuration';
import { describeConfig } from '../modes/describeConfig';
import { TRIGGER_DELAY_FIELD } from '../modes/droplet';
import type { ModeConfig } from '../modes/modes';
import type { Units } from '../units';

/** Returns the settings of `config`, with the sweep's range in place of its single delay. */
export function describeSweep(
  config: ModeConfig,
  { fromMs, toMs, stepMs, settlingTimeS }: SweepPlan,
  units: Units,
): { label: string; value: string }[] {
  return [
    { label: 'Delays', value: `${fromMs}–${toMs} ms` },
    { label: 'Step', value: `${stepMs} ms` },
    { label: 'Settling time', value: formatDuration(settlingTimeS) },
    ...describeConfig(config, units).filter(({ label }) => label !== TRIGGER_DELAY_FIELD.label),
  ];
}
