import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SolarDay } from '@/domain/calculators/solarDay';
import {
  describeEventTimes,
  POLAR_TEXTS,
  SOLAR_EVENT_LABELS,
} from '@/domain/calculators/solarText';
import { isInRange } from '@/domain/calculators/timeRange';
import type { Stat } from '@/ui/Stats';

import { SolarCountdown } from './SolarCountdown';
import { SunAltitudeChart } from './SunAltitudeChart';
import { Results } from '../tools/Results';

function listDayResults(day: SolarDay): Stat[] {
  if (day.polarState !== null) return [POLAR_TEXTS[day.polarState]];
  return [
    { label: SOLAR_EVENT_LABELS.sunrise, value: describeEventTimes(day, 'sunrise') },
    { label: SOLAR_EVENT_LABELS.sunset, value: describeEventTimes(day, 'sunset') },
  ];
}

/** Today leads with the countdown, and any other date with its sunrise and sunset. */
export const SolarOverview = memo(function SolarOverview({
  day,
  nowMs,
}: {
  day: SolarDay;
  nowMs: number;
}): ReactElement {
  const isToday = isInRange(nowMs, day.bounds);
  return (
    <>
      <View>
        {!isToday && <Results results={listDayResults(day)} />}
        <SolarCountdown location={day.location} isCompact={!isToday} />
      </View>
      <SunAltitudeChart day={day} markerTimeMs={isToday ? nowMs : null} />
    </>
  );
});
