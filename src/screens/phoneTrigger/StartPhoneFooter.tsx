import { useNavigation, useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { type PhoneConfig, redirectToPhoneCamera } from '@/domain/modes/phoneConfig';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { listPermissions } from '@/store/phone/phonePermissions';
import { selectHasPhrase } from '@/store/phone/phoneSelectors';
import { startPhoneSession } from '@/store/phone/phoneSession';
import { stopSession } from '@/store/sessions/stopSession';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { SPACING } from '@/ui/theme';

import { PermissionNotice } from './PermissionNotice';
import { useCanStart } from '../common/useCanStart';

const NOTICE_HEIGHT_SHARE = 0.26;

/** In view wherever the page is scrolled, without crowding out the form at a large font size. */
function PinnedPermissionNotice({ config }: { config: PhoneConfig }): ReactElement | null {
  const maxHeight = useWindowDimensions().height * NOTICE_HEIGHT_SHARE;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (isKeyboardVisible) return null;
  return (
    <ScrollView style={{ maxHeight }} contentContainerStyle={styles.notice}>
      <PermissionNotice names={listPermissions(config)} />
    </ScrollView>
  );
}

interface StartPhoneFooterProps {
  label: string;
  /** Null while the form is invalid. */
  config: PhoneConfig | null;
  secondaryButton: ReactNode;
}

/**
 * Starts a phone mode, and replaces the current screen with it. While no trigger is free, it offers
 * the phone camera.
 */
export function StartPhoneFooter({
  label,
  config,
  secondaryButton,
}: StartPhoneFooterProps): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const navigation = useNavigation();
  const needsPhrase = !useAppSelector(selectHasPhrase) && config?.mode === 'phoneWakeWord';
  const isRedirected = !useCanStart(config) && config?.params.output === 'trigger';
  const startConfig = isRedirected ? redirectToPhoneCamera(config) : config;

  async function handleStart(): Promise<void> {
    const sessionId = startConfig && (await dispatch(startPhoneSession(startConfig)));
    if (sessionId === null) return;
    // The user can leave while a permission request is pending.
    if (navigation.isFocused()) router.replace(`/phone-trigger/${sessionId}`);
    else dispatch(stopSession(sessionId));
  }

  return (
    <>
      {startConfig && !needsPhrase && <PinnedPermissionNotice config={startConfig} />}
      <ButtonRow>
        {secondaryButton}
        {needsPhrase ? (
          <Button label="Record your phrase" onPress={() => router.push('/wake-word')} />
        ) : (
          <Button
            label={isRedirected ? 'Start on phone camera' : label}
            disabled={config === null}
            onPress={() => void handleStart()}
          />
        )}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm },
});
