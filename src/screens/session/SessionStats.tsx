import type { ReactElement } from 'react';

import { formatTimespan } from '@/domain/format/formatDuration';
import { formatDateTime } from '@/domain/format/formatTime';
import { findNextDailyShotTime } from '@/domain/modes/dailyTimer';
import { planSession } from '@/domain/modes/sessionPlan';
import { isSessionActive, type Session } from '@/domain/sessions/session';
import { calculateTiming } from '@/domain/sessions/sessionTiming';
import { Card } from '@/ui/Card';
import { type Stat, Stats } from '@/ui/Stats';

import { formatWholeSeconds } from '../common/sessionText';
import { useNow } from '../common/useNow';

function listStats(session: Session, nowMs: number): Stat[] {
  const { config, startedAt } = session;
  const { elapsedMs, remainingMs } = calculateTiming(session, nowMs);
  const started = { label: 'Started', value: formatDateTime(startedAt, nowMs) };
  if (!isSessionActive(session))
    return [started, { label: 'Duration', value: formatWholeSeconds(elapsedMs) }];

  const elapsed = { label: 'Elapsed', value: formatWholeSeconds(elapsedMs) };
  if (config.mode === 'dailyTimer') {
    const nextShotTime = findNextDailyShotTime(config.params, nowMs, startedAt);
    return [elapsed, { label: 'Next shot', value: formatDateTime(nextShotTime, nowMs) }];
  }
  if (remainingMs === null) return [started, elapsed];
  const waitMs = (planSession(config)?.getShot(0).startMs ?? 0) - elapsedMs;
  return [
    waitMs > 0 ? { label: 'First shot in', value: formatWholeSeconds(waitMs) } : elapsed,
    { label: 'Remaining', value: formatWholeSeconds(remainingMs) },
    { label: 'Total', value: formatTimespan(elapsedMs + remainingMs) },
    { label: 'Ends at', value: formatDateTime(startedAt + elapsedMs + remainingMs, nowMs) },
  ];
}

export function SessionStats({ session }: { session: Session }): ReactElement {
  return (
    <Card>
      <Stats stats={listStats(session, useNow())} />
    </Card>
  );
}
