import { useRouter } from 'expo-router';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { formatCount } from '@/domain/format/formatNumber';
import { formatDate, formatTimeOfDay } from '@/domain/format/formatTime';
import type { Session } from '@/domain/sessions/session';
import { calculateTiming } from '@/domain/sessions/sessionTiming';
import { historyEntriesDeleted } from '@/store/historySlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { Chip } from '@/ui/Chip';
import { EmptyState } from '@/ui/EmptyState';
import { LinkRow } from '@/ui/LinkRow';
import { Text } from '@/ui/Text';
import { useConfirmation } from '@/ui/useConfirmation';

import { CardList } from '../common/CardList';
import { getModeIcon } from '../common/modeIcons';
import { describeOutcome, formatWholeSeconds, getSessionTitle } from '../common/sessionText';
import { TabHeader } from '../common/TabScreen';

function HistoryRow({ session }: { session: Session }): ReactElement {
  const router = useRouter();
  const { id, config, startedAt, shotsTaken } = session;
  const duration = formatWholeSeconds(calculateTiming(session, startedAt).elapsedMs);
  return (
    <LinkRow
      icon={getModeIcon(config.mode)}
      label={`${getSessionTitle(session)} · ${formatCount(shotsTaken, 'shot')}`}
      caption={`${formatDate(startedAt)} ${formatTimeOfDay(startedAt)} · ${duration}\n${describeOutcome(session)?.title}`}
      onPress={() => router.push(`/session/${id}`)}
    />
  );
}

export function HistoryScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { askConfirmation, confirmationDialog } = useConfirmation();
  const sessions = useAppSelector((state) => state.history.sessions);
  const isLoaded = useAppSelector((state) => state.storage.isHistoryLoaded);

  function confirmDeleteAll(): void {
    askConfirmation({
      title: 'Delete all history?',
      message: `This removes ${formatCount(sessions.length, 'session')}. Your photos and presets are not affected.`,
      confirmLabel: 'Delete',
      onConfirm: () => dispatch(historyEntriesDeleted(sessions.map(({ id }) => id))),
    });
  }

  return (
    <>
      <TabHeader
        title="History"
        headerAction={
          sessions.length > 0 && <Chip icon={Trash} label="Delete all" onPress={confirmDeleteAll} />
        }
      />
      <CardList
        items={sessions}
        bottomInset={0}
        renderRow={(session) => <HistoryRow session={session} />}
        emptyState={
          isLoaded ? (
            <EmptyState
              icon={RotateCcwClock}
              title="No sessions yet"
              message="Start one from Modes. It appears here when it ends, with its settings."
            />
          ) : (
            <Text color="textMuted" isCentered>
              Loading…
            </Text>
          )
        }
      />
      {confirmationDialog}
    </>
  );
}
