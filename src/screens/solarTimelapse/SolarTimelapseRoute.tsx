import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { z } from 'zod';

import { SOLAR_EVENT_KINDS } from '@/domain/calculators/solar';
import { findTimeZone } from '@/domain/calculators/timeZone';
import { useAppSelector } from '@/store/hooks';

import { SolarTimelapseScreen } from './SolarTimelapseScreen';

const eventParamsSchema = z.object({
  kind: z.enum(SOLAR_EVENT_KINDS),
  timeMs: z.coerce.number().refine((timeMs) => !Number.isNaN(new Date(timeMs).getTime())),
});

export function SolarTimelapseRoute(): ReactElement {
  const { data: event } = eventParamsSchema.safeParse(useLocalSearchParams());
  const location = useAppSelector((state) => state.settings.lastLocation);
  const timeZone = useMemo(() => location && findTimeZone(location), [location]);
  if (event === undefined || timeZone === null) return <Redirect href="/calculators/solar" />;
  return <SolarTimelapseScreen event={event} timeZone={timeZone} />;
}
