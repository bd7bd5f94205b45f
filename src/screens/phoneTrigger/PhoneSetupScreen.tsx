import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { MODES, type PhoneMode } from '@/domain/modes/modes';
import { isPhoneConfig } from '@/domain/modes/phoneConfig';
import { useAppSelector } from '@/store/hooks';
import { selectHasPhrase } from '@/store/phone/phoneSelectors';
import { RowCard } from '@/ui/Card';
import { LinkRow } from '@/ui/LinkRow';

import { StartPhoneFooter } from './StartPhoneFooter';
import { UnsavedPhotosBanner } from './UnsavedPhotosBanner';
import { getModeIcon } from '../common/modeIcons';
import { StackScreen } from '../common/StackScreen';
import { StartBlockerBanner } from '../common/StartBlockerBanner';
import { SavePresetButton } from '../presets/SavePresetButton';
import { ModeFields } from '../setup/ModeFields';
import { OutputSection } from '../setup/OutputSection';
import { useRememberedModeForm } from '../setup/useModeForm';

function PhraseLink(): ReactElement {
  const router = useRouter();
  const hasPhrase = useAppSelector(selectHasPhrase);
  return (
    <RowCard>
      <LinkRow
        icon={getModeIcon('phoneWakeWord')}
        label="Your phrase"
        caption={hasPhrase ? 'Recorded. Tap to record a new one' : 'Not recorded yet'}
        onPress={() => router.push('/wake-word')}
      />
    </RowCard>
  );
}

export function PhoneSetupScreen({ mode }: { mode: PhoneMode }): ReactElement {
  const form = useRememberedModeForm(mode);
  const config = form.config && isPhoneConfig(form.config) ? form.config : null;
  const firesDevice = form.paramsForm.formValues.output === 'trigger';
  return (
    <StackScreen
      title={MODES[mode].title}
      helpPage={mode}
      footer={
        <StartPhoneFooter
          label="Start"
          config={config}
          secondaryButton={<SavePresetButton config={config} />}
        />
      }
    >
      <UnsavedPhotosBanner />
      {firesDevice && <StartBlockerBanner />}
      {mode === 'phoneWakeWord' && <PhraseLink />}
      <ModeFields form={form} />
      {firesDevice && <OutputSection form={form} />}
    </StackScreen>
  );
}
