import type { ReactElement } from 'react';

import { proposeShotCount, type SolarStart } from '@/domain/calculators/solarStart';
import { SOLAR_EVENT_LABELS } from '@/domain/calculators/solarText';
import { Banner } from '@/ui/Banner';

import { useNow } from '../common/useNow';
import type { ModeForm } from '../setup/useModeForm';

export function EndsEarlyBanner({
  form,
  start,
}: {
  form: ModeForm;
  start: SolarStart;
}): ReactElement | null {
  const nowMs = useNow();
  const shots =
    form.config?.mode === 'timelapse' ? proposeShotCount(form.config.params, start, nowMs) : null;
  if (shots === null) return null;
  return (
    <Banner
      title={`${SOLAR_EVENT_LABELS[start.event.kind]} comes after the last shot`}
      message="Take more shots, lengthen the interval or start later."
      action={{
        label: `Take ${shots} shots`,
        onPress: () => form.paramsForm.api.setFieldValue('shots', `${shots}`),
      }}
    />
  );
}
