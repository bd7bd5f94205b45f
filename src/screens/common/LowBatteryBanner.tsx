import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactElement } from 'react';

import { type Device, isBatteryLow } from '@/domain/device';
import { Banner } from '@/ui/Banner';

export function LowBatteryBanner({ device }: { device: Device | undefined }): ReactElement | null {
  if (device === undefined || !isBatteryLow(device)) return null;
  return (
    <Banner
      icon={BatteryLow}
      title={`Trigger battery is low (${device.batteryPct}%)`}
      message="It may run out before the end. Plug the trigger into a charger or power bank."
    />
  );
}
