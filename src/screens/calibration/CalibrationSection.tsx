import { useFocusEffect, useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { getSensorThreshold } from '@/domain/modes/sensorThreshold';
import { selectActiveCalibrationId } from '@/store/calibration/calibrationSlice';
import { closeCalibration, startCalibration } from '@/store/calibration/calibrationThunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLastConfig } from '@/store/presetSelectors';
import { selectStartBlocker } from '@/store/sessions/sessionSelectors';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { Text } from '@/ui/Text';

import { ThresholdProposal } from './ThresholdProposal';
import { SensorGraph } from '../common/SensorGraph';
import { describeOutcome } from '../common/sessionText';
import type { ModeForm } from '../setup/useModeForm';

/** Renders nothing for a mode without a threshold. */
export function CalibrationSection({ form }: { form: ModeForm }): ReactElement | null {
  const dispatch = useAppDispatch();
  const router = useRouter();
  // The form's last valid values, so that a half-typed delay does not remove the graph.
  const config = useAppSelector((state) => selectLastConfig(state, form.mode));
  const isActive = useAppSelector(selectActiveCalibrationId) !== null;
  const isBlocked = useAppSelector(selectStartBlocker) !== null;
  const outcome = describeOutcome(useAppSelector((state) => state.calibration));
  useFocusEffect(useCallback(() => () => dispatch(closeCalibration()), [dispatch]));

  const sensorThreshold = getSensorThreshold(config);
  if (sensorThreshold === null) return null;
  if (isActive) {
    return (
      <Card>
        <SensorGraph threshold={sensorThreshold.threshold} />
        <ThresholdProposal
          config={config}
          onAdopt={(threshold) => form.paramsForm.api.setFieldValue('threshold', threshold)}
        />
        <Button variant="secondary" label="Done" onPress={() => dispatch(closeCalibration())} />
      </Card>
    );
  }
  return (
    <Card>
      {outcome?.message !== undefined && <Banner {...outcome} />}
      <View style={styles.introduction}>
        <Text variant="caption" color="textMuted" style={styles.text}>
          See what the sensor reads and get a threshold for it. Nothing fires.
        </Text>
        <IconButton
          icon={Info}
          label="About calibration"
          onPress={() => router.push('/help/calibration')}
        />
      </View>
      <Button
        variant="secondary"
        label="Calibrate"
        disabled={isBlocked}
        onPress={() => void dispatch(startCalibration(config))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
