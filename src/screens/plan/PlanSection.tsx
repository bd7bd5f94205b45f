import type { ReactElement } from 'react';

import { formatTimespan } from '@/domain/format/formatDuration';
import { formatDateTime } from '@/domain/format/formatTime';
import { countDailyShots, findNextDailyShotTime } from '@/domain/modes/dailyTimer';
import type { ModeConfig } from '@/domain/modes/modes';
import { planSession } from '@/domain/modes/sessionPlan';
import { Card } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { type Stat, Stats } from '@/ui/Stats';

import { useNow } from '../shared/useNow';

function listPlanStats(config: ModeConfig, nowMs: number): Stat[] {
  if (config.mode === 'dailyTimer') {
    return [
      { label: 'Shots a day', value: `${countDailyShots(config.params)}` },
      {
        label: 'Next shot',
        value: formatDateTime(findNextDailyShotTime(config.params, nowMs), nowMs),
      },
    ];
  }
  const plan = planSession(config);
  if (plan === null) return [];
  return [
    { label: 'Total', value: formatTimespan(plan.durationMs) },
    { label: 'Ends at', value: formatDateTime(nowMs + plan.durationMs, nowMs) },
  ];
}

export function PlanSection({ config }: { config: ModeConfig }): ReactElement | null {
  const stats = listPlanStats(config, useNow());
  if (stats.length === 0) return null;
  return (
    <Section title="Plan">
      <Card>
        <Stats stats={stats} />
      </Card>
    </Section>
  );
}
