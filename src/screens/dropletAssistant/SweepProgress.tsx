import { type ReactElement, useEffect } from 'react';

import { countFrames, getFrameDelayMs, type Sweep } from '@/domain/droplet/sweep';
import { useAppDispatch } from '@/store/hooks';
import { stopSession } from '@/store/sessions/stopSession';
import { Card } from '@/ui/Card';
import { Stats } from '@/ui/Stats';
import { Text } from '@/ui/Text';

interface SweepProgressProps {
  sessionId: string;
  sweep: Sweep;
}

/** The latest frame of an active sweep. The sweep stops when this leaves the screen. */
export function SweepProgress({ sessionId, sweep }: SweepProgressProps): ReactElement {
  const dispatch = useAppDispatch();
  useEffect(() => () => dispatch(stopSession(sessionId)), [dispatch, sessionId]);
  const frameNumber = Math.max(sweep.startedFrameCount, 1);
  return (
    <Card>
      <Stats
        stats={[
          { label: 'Frame', value: `${frameNumber} of ${countFrames(sweep.plan)}` },
          { label: 'Delay', value: `${getFrameDelayMs(sweep.plan, frameNumber)} ms` },
        ]}
      />
      <Text variant="caption" color="textMuted" isCentered>
        The sweep stops if you leave this screen.
      </Text>
    </Card>
  );
}
