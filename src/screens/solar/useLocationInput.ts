import { useMemo, useRef, useState } from 'react';

import type { Coordinates } from '@/domain/coordinates';
import { formatDecimal } from '@/domain/format/formatNumber';
import { parseCoordinates } from '@/domain/input/parseCoordinates';
import { findCurrentPosition, type PositionFailure } from '@/store/findCurrentPosition';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settingsSlice';

import { useOnValidValues } from '../form/useOnValidValues';

export type GpsStatus = 'idle' | 'locating' | PositionFailure;

export interface LocationInput {
  text: string;
  /** Null while `text` is empty or invalid. */
  location: Coordinates | null;
  error: string | undefined;
  gpsStatus: GpsStatus;
  changeText: (text: string) => void;
  fillFromGps: () => Promise<void>;
}

/** Four decimals resolve 11 m. */
function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatDecimal(lat, 4)}, ${formatDecimal(lon, 4)}`;
}

/** A location that is typed or taken from GPS. Each valid one is stored as `lastLocation`. */
export function useLocationInput(): LocationInput {
  const dispatch = useAppDispatch();
  const lastLocation = useAppSelector((state) => state.settings.lastLocation);
  const [text, setText] = useState(lastLocation ? formatCoordinates(lastLocation) : '');
  const [gpsStatus, setGpsStatus] = useState<GpsStatus>('idle');
  const editCount = useRef(0);
  const parsed = useMemo(() => parseCoordinates(text), [text]);
  const location = parsed.ok ? parsed.value : null;
  useOnValidValues(location, (value) => dispatch(settingsChanged({ lastLocation: value })));

  function changeText(newText: string): void {
    editCount.current += 1;
    setText(newText);
    setGpsStatus('idle');
  }

  async function fillFromGps(): Promise<void> {
    const editCountAtStart = editCount.current;
    setGpsStatus('locating');
    const result = await dispatch(findCurrentPosition());
    // A late position must not replace what the user has typed since.
    if (editCount.current !== editCountAtStart) return;
    if (typeof result === 'string') setGpsStatus(result);
    else changeText(formatCoordinates(result));
  }

  const error = parsed.ok || text === '' ? undefined : parsed.message;
  return { text, location, error, gpsStatus, changeText, fillFromGps };
}
