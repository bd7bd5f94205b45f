import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import type { ModeConfig } from '@/domain/modes/modes';
import { findOutputProblem } from '@/domain/modes/outputProblem';
import { selectConnectedDevice } from '@/store/device/deviceSelectors';
import { useAppSelector } from '@/store/hooks';
import { Banner } from '@/ui/Banner';

/** The output is chosen on the setup screen, so a problem with it is not otherwise visible here. */
export function OutputProblemBanner({ config }: { config: ModeConfig }): ReactElement | null {
  const router = useRouter();
  const problem = findOutputProblem(useAppSelector(selectConnectedDevice), config.outputTarget);
  if (problem === undefined) return null;
  return (
    <Banner
      title="The flash can’t fire"
      message={problem}
      action={{ label: 'Change the output', onPress: () => router.dismissTo('/setup/droplet') }}
    />
  );
}
