import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDuration } from '@/domain/format/formatDuration';
import { formatCount } from '@/domain/format/formatNumber';
import type { PhoneMode } from '@/domain/modes/modes';
import { type PhoneConfig, usesCamera } from '@/domain/modes/phoneConfig';
import type { Session } from '@/domain/sessions/session';
import { useAppSelector } from '@/store/hooks';
import type { Countdown } from '@/store/phone/phoneSlice';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { PhoneMeter } from './PhoneMeter';
import { ShotCounter } from '../session/ShotCounter';

const MODE_TEXTS: Record<PhoneMode, { status: string; meterLabel: string }> = {
  phoneSound: { status: 'Listening', meterLabel: 'Sound level' },
  phoneShake: { status: 'Ready', meterLabel: 'Vibration' },
  phoneMotion: { status: 'Watching', meterLabel: 'Movement' },
  phoneDistance: { status: 'Measuring', meterLabel: 'Progress to the next shot' },
  phoneWakeWord: { status: 'Listening', meterLabel: 'Phrase match' },
  phoneSmile: { status: 'Watching', meterLabel: 'Smile level' },
};

function describeStatus(mode: PhoneMode, { state }: Session, countdown: Countdown | null): string {
  if (countdown) {
    const action = countdown.purpose === 'arming' ? 'Arming' : 'Firing';
    return `${action} in ${formatDuration(countdown.remainingS)}`;
  }
  if (state === 'armed') return mode === 'phoneDistance' ? 'Waiting for GPS' : 'Starting';
  return state === 'paused' ? 'Paused' : MODE_TEXTS[mode].status;
}

/** What an active phone session is doing, its count and its meter. */
export function SensorStatus({
  session,
  config,
}: {
  session: Session;
  config: PhoneConfig;
}): ReactElement {
  const { mode } = config;
  const countdown = useAppSelector((state) => state.phone.countdown);
  const status = describeStatus(mode, session, countdown);
  const meter = session.state !== 'paused' && <PhoneMeter label={MODE_TEXTS[mode].meterLabel} />;
  if (!usesCamera(config)) {
    return (
      <>
        <ShotCounter session={session} status={status} />
        {meter && <Card>{meter}</Card>}
      </>
    );
  }
  // Under a preview, the status and the count have room for one line.
  return (
    <Card>
      <View style={styles.header}>
        <Text variant="title">{status}</Text>
        <Text variant="title">{formatCount(session.shotsTaken, 'shot')}</Text>
      </View>
      {meter}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
