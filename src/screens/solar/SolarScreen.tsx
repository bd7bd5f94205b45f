import { useRouter } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useDeferredValue, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { summarizeSolarDay } from '@/domain/calculators/solarDay';
import { findTimeZone, getCalendarDate } from '@/domain/calculators/timeZone';
import { MINUTE_MS } from '@/domain/time';
import { useAppSelector } from '@/store/hooks';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';

import { DateCard } from './DateCard';
import { LocationCard } from './LocationCard';
import { SolarOverview } from './SolarOverview';
import { SolarTimes } from './SolarTimes';
import { useLocationInput } from './useLocationInput';
import { StackScreen } from '../common/StackScreen';
import { useNow } from '../common/useNow';

export function SolarScreen(): ReactElement {
  const router = useRouter();
  const locationInput = useLocationInput();
  // A keystroke renders the field first, and the results in a render that the next one can interrupt.
  const location = useDeferredValue(locationInput.location);
  const nowMs = useNow(MINUTE_MS);
  const timeZone = useMemo(() => location && findTimeZone(location), [location]);
  const today = useMemo(() => timeZone && getCalendarDate(nowMs, timeZone), [nowMs, timeZone]);
  const date = useAppSelector((state) => state.calculators.solarDate) ?? today;
  const day = useMemo(
    () => (location && date && timeZone ? summarizeSolarDay(location, date, timeZone) : null),
    [location, date, timeZone],
  );
  return (
    <StackScreen
      title="Solar"
      helpPage="solar"
      footer={
        <Button
          label="Use in Timelapse"
          disabled={day === null}
          onPress={() => router.push('/calculators/solar-events')}
        />
      }
    >
      <Card>
        <View style={styles.overview}>
          {day ? (
            <SolarOverview day={day} nowMs={nowMs} />
          ) : (
            <EmptyState
              icon={MapPin}
              title="Where will you shoot?"
              message="Enter coordinates below, or use your location."
            />
          )}
        </View>
      </Card>
      <LocationCard input={locationInput} />
      {day && today !== null && <DateCard date={day.date} today={today} />}
      {day && <SolarTimes day={day} />}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  // One height for both states, so that the field below does not move while the user types.
  overview: { minHeight: 224, justifyContent: 'space-around' },
});
