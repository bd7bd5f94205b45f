import Bell from 'lucide-react-native/icons/bell';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/ui/Banner';
import { SPACING } from '@/ui/theme';

import type { FakeServices } from '../createFakeServices';

/** Shows what the OS would: a delivered notification, or its settings app opening. */
export function SystemMessage({ services }: { services: FakeServices }): ReactElement | null {
  const [message, setMessage] = useState<{ title: string; body: string } | null>(null);
  useEffect(() => services.notifications.onDelivery(setMessage), [services]);
  useEffect(
    () =>
      services.permissions.onOpenSettings(() =>
        setMessage({
          title: 'System settings',
          body: 'Here they are switches in the Simulator panel.',
        }),
      ),
    [services],
  );
  if (message === null) return null;
  return (
    <View style={styles.overlay}>
      <Banner
        icon={Bell}
        title={message.title}
        message={message.body}
        action={{ label: 'Dismiss', onPress: () => setMessage(null) }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: SPACING.sm, left: SPACING.sm, right: SPACING.sm },
});
