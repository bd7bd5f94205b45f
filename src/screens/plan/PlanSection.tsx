import type { ReactElement } from 'react';

import type { ModeConfig } from '@/domain/modes/modes';
import { planSession } from '@/domain/modes/sessionPlan';
import { listPlanStats } from '@/domain/planning/planStats';
import { useAppSelector } from '@/store/hooks';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { Stats } from '@/ui/Stats';

import { DropletTimeline } from './DropletTimeline';
import { FrameRatePicker } from './FrameRatePicker';
import { HdrExposures } from './HdrExposures';
import { RampCurve } from './RampCurve';
import { StarTrailPreview } from './StarTrailPreview';
import { VideoSegments } from './VideoSegments';
import { useNow } from '../common/useNow';

/** A component of its own, so that the clock does not re-render the diagrams. */
function PlanStats({ config }: { config: ModeConfig }): ReactElement {
  const settings = useAppSelector((state) => state.settings);
  return <Stats stats={listPlanStats(config, settings, useNow())} />;
}

export function PlanSection({ config }: { config: ModeConfig }): ReactElement | null {
  const { mode, params } = config;
  const plan = planSession(config);
  if (plan === null && mode !== 'dailyTimer') return null;

  const hasClip = mode === 'timelapse' || (mode === 'dailyTimer' && params.kind === 'photo');
  return (
    <Section title="Plan">
      <Card>
        {mode === 'droplet' ? <DropletTimeline params={params} /> : <PlanStats config={config} />}
        {hasClip && <FrameRatePicker />}
        {mode === 'timelapse' && <RampCurve params={params} />}
        {mode === 'hdr' && <HdrExposures params={params} />}
        {mode === 'startrail' && plan && <StarTrailPreview durationMs={plan.durationMs} />}
        {mode === 'video' && <VideoSegments {...params} />}
      </Card>
    </Section>
  );
}
