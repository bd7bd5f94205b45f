import type { ReactElement } from 'react';

import { findBulbProblem } from '@/domain/calculators/ndFilter';
import { createConfig } from '@/domain/modes/modes';
import { Button } from '@/ui/Button';
import { Text } from '@/ui/Text';

import { useOpenSetup } from '../common/useOpenSetup';

export function UseInBulbButton({ exposureS }: { exposureS: number | null }): ReactElement {
  const openSetup = useOpenSetup('push');
  const problem = exposureS === null ? undefined : findBulbProblem(exposureS);
  return (
    <>
      {problem !== undefined && (
        <Text variant="caption" color="textMuted" isCentered>
          {problem}
        </Text>
      )}
      <Button
        label="Use in Bulb"
        disabled={exposureS === null || problem !== undefined}
        onPress={() => openSetup(createConfig('bulb', { exposureS }))}
      />
    </>
  );
}
