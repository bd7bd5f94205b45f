import type { ReactElement } from 'react';

import {
  applySolarStart,
  calculateStartDelayS,
  type SolarStart,
} from '@/domain/calculators/solarStart';
import { formatCountdown } from '@/domain/calculators/solarText';
import type { ModeConfig } from '@/domain/modes/modes';
import { Text } from '@/ui/Text';

import { StartSessionButton } from '../common/StartSessionButton';
import { useNow } from '../common/useNow';

interface SolarStartButtonProps {
  config: ModeConfig | null;
  start: SolarStart | null;
}

/** The ticking delay is only for display: the one that is sent is computed at the press. */
export function SolarStartButton({ config, start }: SolarStartButtonProps): ReactElement {
  const nowMs = useNow();
  const delayS = start && calculateStartDelayS(start, nowMs);
  return (
    <>
      {delayS !== null && delayS > 0 && (
        <Text variant="caption" color="textMuted" isCentered>
          First shot in {formatCountdown(delayS)}
        </Text>
      )}
      <StartSessionButton
        label="Start"
        config={delayS === null ? null : config}
        finalizeConfig={(validConfig) => start && applySolarStart(validConfig, start, Date.now())}
      />
    </>
  );
}
