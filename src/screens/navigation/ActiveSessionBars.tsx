import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '@/domain/sessions/session';
import { useAppSelector } from '@/store/hooks';
import { selectActiveSessions, selectIsSessionConnected } from '@/store/sessions/sessionSelectors';
import { LinkRow } from '@/ui/LinkRow';
import { SPACING, useTheme } from '@/ui/theme';

import { getModeIcon } from '../common/modeIcons';
import { describeProgress, getSessionTitle } from '../common/sessionText';
import { useNow } from '../common/useNow';

function SessionBar({ session }: { session: Session }): ReactElement {
  const router = useRouter();
  const nowMs = useNow();
  const isConnected = useAppSelector((state) => selectIsSessionConnected(state, session.id));
  return (
    <LinkRow
      icon={getModeIcon(session.config.mode)}
      label={`${getSessionTitle(session)} in progress`}
      caption={`${describeProgress(session, nowMs)}${isConnected ? '' : ' · Disconnected'}`}
      onPress={() => router.push(`/session/${session.id}`)}
    />
  );
}

/** One bar for each session that a device runs. The other kinds end when their screen closes. */
export function ActiveSessionBars(): ReactElement {
  const { colors } = useTheme();
  const sessions = useAppSelector(selectActiveSessions).filter(({ kind }) => kind === 'device');
  return (
    <View style={[styles.bars, { backgroundColor: colors.surfaceRaised }]}>
      {sessions.map((session) => (
        <SessionBar key={session.id} session={session} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { paddingHorizontal: SPACING.lg },
});
