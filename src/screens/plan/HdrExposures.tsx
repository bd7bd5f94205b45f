import type { ReactElement } from 'react';

import { formatExposure } from '@/domain/format/formatExposure';
import { calculateHdrExposures, type HdrParams } from '@/domain/modes/hdr';

import { BarList } from './BarList';

/** The bars are on an EV scale, on which each frame adds the same length. */
export function HdrExposures({ params }: { params: HdrParams }): ReactElement {
  const bars = calculateHdrExposures(params).map((exposureS, index) => ({
    label: `Frame ${index + 1}`,
    value: formatExposure(exposureS),
    start: 0,
    end: (index + 1) / params.frames,
  }));
  return <BarList bars={bars} />;
}
