import { useIsFocused, useRouter } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { areConfigsEqual } from '@/domain/modes/modes';
import { useAppSelector } from '@/store/hooks';
import { selectLastConfig } from '@/store/presetSelectors';
import { Button } from '@/ui/Button';

import type { ModeForm } from '../setup/useModeForm';

/** Opens the assistant from the Droplet form, and loads the adopted delay into it on return. */
export function DropletAssistantLink({ form }: { form: ModeForm }): ReactElement {
  const router = useRouter();
  const isFocused = useIsFocused();
  const storedConfig = useAppSelector((state) => selectLastConfig(state, 'droplet'));

  const loadStoredConfig = useEffectEvent(() => {
    if (form.config && !areConfigsEqual(storedConfig, form.config)) form.loadConfig(storedConfig);
  });
  useEffect(() => {
    if (isFocused) loadStoredConfig();
  }, [isFocused]);

  return (
    <Button
      variant="secondary"
      label="Droplet assistant"
      disabled={form.config === null}
      onPress={() => router.push('/droplet-assistant')}
    />
  );
}
