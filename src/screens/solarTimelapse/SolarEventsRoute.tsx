import { Redirect, useRouter } from 'expo-router';
import Sunset from 'lucide-react-native/icons/sunset';
import { type ReactElement, useMemo, useState } from 'react';

import { listStartEvents } from '@/domain/calculators/solarStart';
import { SOLAR_EVENT_LABELS } from '@/domain/calculators/solarText';
import { findTimeZone, formatTimeZone, formatZonedDateTime } from '@/domain/calculators/timeZone';
import type { Coordinates } from '@/domain/coordinates';
import { useAppSelector } from '@/store/hooks';
import { RowCard } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { LinkRow } from '@/ui/LinkRow';
import { Section } from '@/ui/Section';

import { StackScreen } from '../common/StackScreen';

function EventList({ location }: { location: Coordinates }): ReactElement {
  const router = useRouter();
  const pickedDate = useAppSelector((state) => state.calculators.solarDate);
  const [openedAtMs] = useState(Date.now);
  const timeZone = useMemo(() => findTimeZone(location), [location]);
  const events = listStartEvents(location, pickedDate, timeZone, openedAtMs);
  if (events.length === 0) {
    return (
      <EmptyState
        icon={Sunset}
        title="No event on this date"
        message="The light stays the same all day. Go back and pick another date, or open Timelapse from Modes."
      />
    );
  }
  return (
    <Section title={formatTimeZone(timeZone.name)}>
      <RowCard>
        {events.map(({ kind, timeMs }) => (
          <LinkRow
            key={timeMs}
            label={SOLAR_EVENT_LABELS[kind]}
            caption={formatZonedDateTime(timeMs, timeZone)}
            onPress={() =>
              router.replace({ pathname: '/calculators/solar-timelapse', params: { kind, timeMs } })
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

/** Lets the user choose the event at which a timelapse starts. */
export function SolarEventsRoute(): ReactElement {
  const location = useAppSelector((state) => state.settings.lastLocation);
  if (location === null) return <Redirect href="/calculators/solar" />;
  return (
    <StackScreen title="Choose an event">
      <EventList location={location} />
    </StackScreen>
  );
}
