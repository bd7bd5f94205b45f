import { type ReactElement, useState } from 'react';

import type { PermissionName } from '@/services/permissions';
import { RowCard } from '@/ui/Card';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';

import type { FakeServices } from '../createFakeServices';

const PERMISSIONS: { label: string; names: PermissionName[] }[] = [
  { label: 'Allow Bluetooth', names: ['bluetooth'] },
  { label: 'Allow notifications', names: ['notifications'] },
  { label: 'Allow exact alarms', names: ['exactAlarms'] },
  { label: 'Allow camera', names: ['camera'] },
  { label: 'Allow saving photos', names: ['photoLibrary'] },
  { label: 'Allow microphone', names: ['microphone'] },
  { label: 'Allow motion', names: ['motion'] },
  { label: 'Allow location', names: ['location', 'preciseLocation'] },
];

/** Starts on, like everything that it controls. */
function PhoneSwitch({
  label,
  onChange,
}: {
  label: string;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  const [isOn, setIsOn] = useState(true);

  function handleChange(newIsOn: boolean): void {
    setIsOn(newIsOn);
    onChange(newIsOn);
  }

  return <SwitchRow label={label} isOn={isOn} onChange={handleChange} />;
}

export function PhoneControls({ services }: { services: FakeServices }): ReactElement {
  const { transport, permissions, appLifecycle } = services;

  function setGranted(names: PermissionName[], isGranted: boolean): void {
    // On a phone, changing a permission means leaving the app and coming back.
    appLifecycle.setForeground(false);
    names.forEach((name) => permissions.setGranted(name, isGranted));
    appLifecycle.setForeground(true);
  }

  return (
    <Section title="Phone">
      <RowCard>
        <PhoneSwitch
          label="Bluetooth"
          onChange={(isOn) => transport.setBluetoothState(isOn ? 'on' : 'off')}
        />
        <PhoneSwitch
          label="App in the foreground"
          onChange={(isOn) => appLifecycle.setForeground(isOn)}
        />
        {PERMISSIONS.map(({ label, names }) => (
          <PhoneSwitch key={label} label={label} onChange={(isOn) => setGranted(names, isOn)} />
        ))}
      </RowCard>
    </Section>
  );
}
