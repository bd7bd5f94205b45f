import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Text } from '@/ui/Text';
import { SPACING, useTheme } from '@/ui/theme';

import type { FakeServices } from '../createFakeServices';
import { DeviceControls } from './DeviceControls';
import { PhoneControls } from './PhoneControls';
import { SensorControls } from './SensorControls';
import { SystemMessage } from './SystemMessage';
import type { Simulator } from '../simulator/simulator';

interface SimulatorPanelProps extends PropsWithChildren {
  services: FakeServices;
  simulators: Simulator[];
}

/** A bar above the app that opens the controls of the simulated hardware. */
export function SimulatorPanel({
  services,
  simulators,
  children,
}: SimulatorPanelProps): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      <SafeAreaView
        edges={['top']}
        style={[styles.panel, { backgroundColor: colors.surfaceRaised }]}
      >
        <ScrollView
          style={[{ backgroundColor: colors.background }, !isOpen && styles.hidden]}
          contentContainerStyle={styles.controls}
        >
          <DeviceControls simulators={simulators} />
          <SensorControls services={services} />
          <PhoneControls services={services} />
        </ScrollView>
        <Pressable
          role="button"
          aria-label="Simulator"
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.bar}
        >
          <Text variant="label" color="textMuted" isCentered>
            Simulator {isOpen ? '▴' : '▾'}
          </Text>
        </Pressable>
      </SafeAreaView>
      <View style={styles.app}>
        {children}
        <SystemMessage services={services} />
      </View>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '42%' },
  hidden: { display: 'none' },
  controls: { padding: SPACING.md, gap: SPACING.sm },
  bar: { height: 32, justifyContent: 'center' },
  app: { flex: 1 },
});
