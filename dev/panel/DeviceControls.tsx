import { type ReactElement, useState, useSyncExternalStore } from 'react';

import { createConfig } from '@/domain/modes/modes';
import { useAppSelector } from '@/store/hooks';
import { RowCard } from '@/ui/Card';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { Section } from '@/ui/Section';
import { SliderRow } from '@/ui/SliderRow';
import { SwitchRow } from '@/ui/SwitchRow';

import { ActionChips } from './ActionChips';
import type { Simulator } from '../simulator/simulator';

function SimulatorControls({ simulator }: { simulator: Simulator }): ReactElement {
  const snapshot = useSyncExternalStore(simulator.subscribe, simulator.getSnapshot);
  return (
    <Section
      title={`${simulator.name}: ${snapshot.state}, shots ${snapshot.shotCount}, fired by phone ${snapshot.fireCount}`}
    >
      <ActionChips
        actions={{
          'Sensor event': () => simulator.triggerSensor(),
          Restart: () => simulator.restart(),
          'Start from another phone': () =>
            simulator.startFromOtherPhone(createConfig('timelapse')),
        }}
      />
      <RowCard>
        <SwitchRow label="In range" isOn={snapshot.isInRange} onChange={simulator.setInRange} />
        <SwitchRow
          label="Valve kit"
          isOn={snapshot.isValveConnected}
          onChange={simulator.setValveConnected}
        />
        <SwitchRow
          label="Stops answering"
          isOn={snapshot.isSilent}
          onChange={simulator.setSilent}
        />
        <SliderRow
          label="Battery level"
          min={0}
          max={100}
          value={snapshot.batteryPct}
          onChange={simulator.setBatteryPct}
        />
      </RowCard>
    </Section>
  );
}

/** Controls the device that the app has selected, unless another one is chosen here. */
export function DeviceControls({ simulators }: { simulators: Simulator[] }): ReactElement {
  const selectedDeviceId = useAppSelector((state) => state.device.selectedDeviceId);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const simulator =
    simulators.find(({ id }) => id === (chosenId ?? selectedDeviceId)) ?? simulators[0];
  const options = simulators.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      {simulator && <SimulatorControls simulator={simulator} />}
      <RowCard>
        <ChoiceRow
          label="Controls apply to"
          options={options}
          selection={simulator?.id ?? null}
          onSelect={setChosenId}
        />
      </RowCard>
    </>
  );
}
