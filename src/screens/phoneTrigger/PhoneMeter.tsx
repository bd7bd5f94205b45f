import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { findPeakLevel, type TravelStatus } from '@/domain/detectors/phoneReading';
import type { SmileHint, SmileStatus } from '@/domain/detectors/smile/smileDetector';
import { formatCount } from '@/domain/format/formatNumber';
import { formatTravel } from '@/domain/format/formatTravel';
import { useAppSelector } from '@/store/hooks';
import { ErrorText } from '@/ui/ErrorText';
import { Stats } from '@/ui/Stats';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { LevelBar } from './LevelBar';
import { useServices } from '../common/useServices';

const SMILE_HINTS: Record<SmileHint, string> = {
  missingFaces: 'Get everyone in the picture',
  faceCamera: 'Look at the camera',
  relaxThenSmile: 'Relax your face, then smile',
};

function SmileDetails({ visibleFaceCount, smilingFaceCount, hint }: SmileStatus): ReactElement {
  return (
    <Text variant="strong" aria-live="polite">
      {hint
        ? SMILE_HINTS[hint]
        : `${smilingFaceCount} of ${formatCount(visibleFaceCount, 'face')} smiling`}
    </Text>
  );
}

function TravelDetails({ travelledM, remainingM, isFixUsable }: TravelStatus): ReactElement {
  const units = useAppSelector((state) => state.settings.units);
  return (
    <>
      <Stats
        stats={[
          { label: 'Traveled', value: formatTravel(travelledM, units) },
          { label: 'Next shot in', value: formatTravel(remainingM, units) },
        ]}
      />
      {!isFixUsable && <ErrorText message="The GPS signal is too weak. Move under open sky." />}
    </>
  );
}

/** The phone sensor's level. This is the only component that a reading re-renders. */
export function PhoneMeter({ label }: { label: string }): ReactElement {
  const { subscribe, getSnapshot } = useServices().phoneReadings;
  const readings = useSyncExternalStore(subscribe, getSnapshot);
  const { threshold, smile, travel } = readings.at(-1) ?? {};
  return (
    <View style={styles.meter}>
      {smile && <SmileDetails {...smile} />}
      {travel && <TravelDetails {...travel} />}
      <LevelBar label={label} level={findPeakLevel(readings)} threshold={threshold} />
      <View style={styles.legend}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        {threshold !== undefined && (
          <Text variant="caption" color="textMuted">
            Fires past the mark
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: SPACING.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
