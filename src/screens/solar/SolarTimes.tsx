import { memo, type ReactElement } from 'react';

import { PRINCIPAL_EVENT_KINDS } from '@/domain/calculators/solar';
import type { SolarDay } from '@/domain/calculators/solarDay';
import {
  describeEventTimes,
  describeLightPeriods,
  describeMoonTime,
  MOON_PHASE_LABELS,
  SOLAR_EVENT_LABELS,
} from '@/domain/calculators/solarText';
import { formatTimeZone } from '@/domain/calculators/timeZone';
import { RowCard } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { ValueRow } from '@/ui/ValueRow';

export const SolarTimes = memo(function SolarTimes({ day }: { day: SolarDay }): ReactElement {
  const { moon } = day;
  return (
    <>
      <Section title={formatTimeZone(day.timeZone.name)}>
        <RowCard>
          {PRINCIPAL_EVENT_KINDS.map((kind) => (
            <ValueRow
              key={kind}
              label={SOLAR_EVENT_LABELS[kind]}
              value={describeEventTimes(day, kind)}
            />
          ))}
        </RowCard>
      </Section>
      <Section title="Light">
        <RowCard>
          <ValueRow label="Golden hour" value={describeLightPeriods(day, 'goldenHour')} />
          <ValueRow label="Blue hour" value={describeLightPeriods(day, 'blueHour')} />
          <ValueRow
            label="Astronomical night"
            value={describeLightPeriods(day, 'astronomicalNight')}
          />
        </RowCard>
      </Section>
      <Section title="Moon">
        <RowCard>
          <ValueRow label="Phase" value={MOON_PHASE_LABELS[moon.phase]} />
          <ValueRow label="Illumination" value={`${Math.round(moon.illuminatedFraction * 100)}%`} />
          <ValueRow label="Moonrise" value={describeMoonTime(day, moon.moonriseMs)} />
          <ValueRow label="Moonset" value={describeMoonTime(day, moon.moonsetMs)} />
        </RowCard>
      </Section>
    </>
  );
});
