import type { ReactElement } from 'react';

import { proposeThreshold } from '@/domain/calibration/calibration';
import type { ModeConfig } from '@/domain/modes/modes';
import { getSensorThreshold } from '@/domain/modes/sensorThreshold';
import { measurementStarted } from '@/store/calibration/calibrationSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Banner, type BannerProps } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Stats } from '@/ui/Stats';
import { Text } from '@/ui/Text';

function describeMissingProposal({ mode, params }: ModeConfig): BannerProps {
  switch (mode) {
    case 'laser':
      return {
        title: 'The laser isn’t reaching the sensor',
        message: 'Aim it until the level is high and steady.',
      };
    case 'sound':
      return {
        title: 'It’s too loud here',
        message: 'A bang would not stand out. Reduce the noise or move the trigger away from it.',
      };
    case 'light':
      return params.direction === 'high'
        ? { title: 'It’s too bright here', message: 'Shade the sensor or dim the room.' }
        : { title: 'It’s too dark here', message: 'Point the sensor at a light.' };
    default:
      return {
        title: 'The level leaves no room for a threshold',
        message: 'Adjust your sensor, or fire in the other direction.',
      };
  }
}

interface ThresholdProposalProps {
  config: ModeConfig;
  onAdopt: (threshold: number) => void;
}

export function ThresholdProposal({ config, onAdopt }: ThresholdProposalProps): ReactElement {
  const dispatch = useAppDispatch();
  const ambientRange = useAppSelector((state) => state.calibration.ambientRange);
  if (ambientRange === null) {
    return (
      <Text color="textMuted" isCentered>
        Measuring. Keep everything still…
      </Text>
    );
  }

  const proposal = proposeThreshold(config, ambientRange);
  const measureAction = { label: 'Measure again', onPress: () => dispatch(measurementStarted()) };
  if (proposal === null)
    return <Banner {...describeMissingProposal(config)} action={measureAction} />;

  const isAdopted = getSensorThreshold(config)?.threshold === proposal;
  return (
    <>
      <Stats
        stats={[
          { label: 'Ambient level', value: `${ambientRange.minLevel}–${ambientRange.maxLevel}` },
          { label: 'Suggested', value: `${proposal}` },
        ]}
      />
      <ButtonRow>
        <Button variant="secondary" {...measureAction} />
        <Button
          label={isAdopted ? 'In use' : `Use ${proposal}`}
          disabled={isAdopted}
          onPress={() => onAdopt(proposal)}
        />
      </ButtonRow>
    </>
  );
}
