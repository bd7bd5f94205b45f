import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import {
  getFirstShotMs,
  getSolarStartState,
  MAX_START_DELAY_MS,
  type SolarStart,
} from '@/domain/calculators/solarStart';
import { SOLAR_EVENT_LABELS } from '@/domain/calculators/solarText';
import { formatZonedDateTime, type TimeZone } from '@/domain/calculators/timeZone';
import { Banner } from '@/ui/Banner';

import { useNow } from '../common/useNow';

/** Says why the first shot cannot be at the chosen time, if it cannot. */
export function SolarStartBanner({
  start,
  timeZone,
}: {
  start: SolarStart;
  timeZone: TimeZone;
}): ReactElement | null {
  const router = useRouter();
  const state = getSolarStartState(start, useNow());
  const eventLabel = SOLAR_EVENT_LABELS[start.event.kind];
  const action = { label: 'Back to Solar', onPress: () => router.dismissTo('/calculators/solar') };
  switch (state) {
    case 'tooEarly': {
      const earliestStartMs = getFirstShotMs(start) - MAX_START_DELAY_MS;
      return (
        <Banner
          title={`${eventLabel} is more than 24 hours away`}
          message={`The trigger can wait 24 hours at most. Start after ${formatZonedDateTime(earliestStartMs, timeZone)}.`}
          action={action}
        />
      );
    }
    case 'passed':
      return (
        <Banner
          title={`${eventLabel} has passed`}
          message="Choose a later event or date."
          action={action}
        />
      );
    case 'withinLeadTime':
      return (
        <Banner
          title={`${eventLabel} is less than ${start.leadTimeMin} min away`}
          message="The timelapse begins as soon as you press Start."
        />
      );
    case 'ready':
      return null;
  }
}
