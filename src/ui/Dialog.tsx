import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Card } from './Card';
import { Text } from './Text';
import { SCRIM_COLOR, SPACING } from './theme';

export interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Open for as long as it is mounted. A system alert would be white in the night theme. */
export function Dialog(props: DialogProps): ReactElement {
  const { title, message, confirmLabel, isDestructive, onConfirm, onCancel, children } = props;
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onCancel}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingTop: top, paddingBottom: bottom }]}
        >
          <Card>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text color="textMuted">{message}</Text>}
            {children}
            <ButtonRow>
              <Button variant="secondary" label="Cancel" onPress={onCancel} />
              <Button
                variant={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                onPress={onConfirm}
              />
            </ButtonRow>
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM_COLOR },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
