import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '@/domain/sessions/session';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';
import { SPACING } from '@/ui/theme';

import { getStateLabel } from '../common/sessionText';

interface ShotCounterProps {
  session: Session;
  /** Shown in place of the session's state. */
  status?: string;
}

/** The session's state and confirmed count, in a ring if the number of shots is planned. */
export function ShotCounter({ session, status }: ShotCounterProps): ReactElement {
  const { shotsTaken, shotsPlanned } = session;
  const noun = (shotsPlanned ?? shotsTaken) === 1 ? 'shot' : 'shots';
  const caption = shotsPlanned === null ? noun : `of ${shotsPlanned} ${noun}`;
  const counter = (
    <>
      <Text color="textMuted" isCentered>
        {status ?? getStateLabel(session)}
      </Text>
      <View accessible aria-label={`${shotsTaken} ${caption}`}>
        <Text variant="display" isCentered numberOfLines={1} adjustsFontSizeToFit>
          {shotsTaken}
        </Text>
        <Text color="textMuted" isCentered>
          {caption}
        </Text>
      </View>
    </>
  );
  return (
    <View style={styles.counter}>
      {shotsPlanned === null ? (
        counter
      ) : (
        <ProgressRing progress={shotsTaken / shotsPlanned}>{counter}</ProgressRing>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { paddingVertical: SPACING.lg },
});
