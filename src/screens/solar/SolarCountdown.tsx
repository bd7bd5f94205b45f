import { type ReactElement, useMemo, useState } from 'react';

import { findNextSolarEvent } from '@/domain/calculators/nextSolarEvent';
import { PRINCIPAL_EVENT_KINDS } from '@/domain/calculators/solar';
import { formatCountdown, SOLAR_EVENT_LABELS } from '@/domain/calculators/solarText';
import type { Coordinates } from '@/domain/coordinates';
import { Text } from '@/ui/Text';

import { useNow } from '../common/useNow';
import { Results } from '../tools/Results';

interface SolarCountdownProps {
  location: Coordinates;
  /** One line of small text instead of a large figure. */
  isCompact: boolean;
}

/** The only part of the Solar screen that renders every second. */
export function SolarCountdown({ location, isCompact }: SolarCountdownProps): ReactElement | null {
  const nowMs = useNow();
  const [searchStartMs, setSearchStartMs] = useState(nowMs);
  const event = useMemo(
    () => findNextSolarEvent(location, searchStartMs, PRINCIPAL_EVENT_KINDS),
    [location, searchStartMs],
  );
  if (event === null) return null;
  // The search is repeated only when the event passes or the phone's clock moves back.
  if (nowMs >= event.timeMs || nowMs < searchStartMs) setSearchStartMs(nowMs);

  const label = `${SOLAR_EVENT_LABELS[event.kind]} in`;
  const remainingS = Math.ceil((event.timeMs - nowMs) / 1000);
  const value = formatCountdown(remainingS);
  if (!isCompact) return <Results results={[{ label, value }]} />;
  return (
    <Text variant="caption" color="textMuted" isCentered>
      From now: {label.toLowerCase()} {value}
    </Text>
  );
}
