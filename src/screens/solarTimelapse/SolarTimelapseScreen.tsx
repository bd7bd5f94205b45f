import type { ReactElement } from 'react';

import { SOLAR_START_FIELDS, solarStartSchema } from '@/domain/calculators/calculatorInputs';
import type { SolarEvent } from '@/domain/calculators/solar';
import { SOLAR_EVENT_LABELS } from '@/domain/calculators/solarText';
import { formatTimeZone, formatZonedDateTime, type TimeZone } from '@/domain/calculators/timeZone';
import { MODES } from '@/domain/modes/modes';
import { RowCard } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { ValueRow } from '@/ui/ValueRow';

import { EndsEarlyBanner } from './EndsEarlyBanner';
import { SolarPlan } from './SolarPlan';
import { SolarStartBanner } from './SolarStartBanner';
import { SolarStartButton } from './SolarStartButton';
import { StackScreen } from '../common/StackScreen';
import { StartBlockerBanner } from '../common/StartBlockerBanner';
import { FormFields } from '../form/FormFields';
import { ModeFields } from '../setup/ModeFields';
import { OutputSection } from '../setup/OutputSection';
import { useRememberedModeForm } from '../setup/useModeForm';
import { useCalculatorForm } from '../tools/useCalculatorForm';

const FIELDS_WITHOUT_DELAY = MODES.timelapse.fields.filter(({ key }) => key !== 'startDelayS');

/** The timelapse setup, with a solar event and a lead time in place of the start delay. */
export function SolarTimelapseScreen({
  event,
  timeZone,
}: {
  event: SolarEvent;
  timeZone: TimeZone;
}): ReactElement {
  const form = useRememberedModeForm('timelapse');
  const startForm = useCalculatorForm('solarStart', SOLAR_START_FIELDS, solarStartSchema);
  const start = startForm.values && { event, ...startForm.values };
  const { config, paramsForm } = form;
  return (
    <StackScreen
      title={MODES.timelapse.title}
      helpPage="solar"
      footer={<SolarStartButton config={config} start={start} />}
    >
      <StartBlockerBanner />
      {start && <SolarStartBanner start={start} timeZone={timeZone} />}
      <Section title={formatTimeZone(timeZone.name)}>
        <RowCard>
          <ValueRow
            label={SOLAR_EVENT_LABELS[event.kind]}
            value={formatZonedDateTime(event.timeMs, timeZone)}
          />
        </RowCard>
        <FormFields form={startForm} />
      </Section>
      {start && <EndsEarlyBanner form={form} start={start} />}
      <ModeFields form={{ ...form, paramsForm: { ...paramsForm, fields: FIELDS_WITHOUT_DELAY } }} />
      {config && start && <SolarPlan config={config} start={start} />}
      <OutputSection form={form} />
    </StackScreen>
  );
}
