import { useRouter } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Camera from 'lucide-react-native/icons/camera';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';

import type { Option } from '@/domain/forms/fields';
import type { Settings } from '@/domain/settings';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/settingsSlice';
import { RowCard } from '@/ui/Card';
import { ChoiceRow } from '@/ui/ChoiceRow';
import { LinkRow } from '@/ui/LinkRow';
import { Section } from '@/ui/Section';
import { SwitchRow } from '@/ui/SwitchRow';

import { IrBrandRow } from '../common/IrBrandRow';
import { SensorFormatFields } from '../common/SensorFormatFields';
import { TabScreen } from '../common/TabScreen';

const THEME_OPTIONS: Option<Settings['theme']>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'System' },
];

const UNITS_OPTIONS: Option<Settings['units']>[] = [
  { value: 'metric', label: 'Metric' },
  { value: 'imperial', label: 'Imperial' },
];

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const settings = useAppSelector((state) => state.settings);
  const changeSettings = (changes: Partial<Settings>): void =>
    void dispatch(settingsChanged(changes));
  return (
    <TabScreen title="Settings">
      <RowCard>
        <ChoiceRow
          label="Theme"
          options={THEME_OPTIONS}
          selection={settings.theme}
          onSelect={(theme) => changeSettings({ theme, isNightTheme: false })}
        />
        <SwitchRow
          label="Night theme"
          caption="Red on black, to keep your night vision"
          isOn={settings.isNightTheme}
          onChange={(isNightTheme) => changeSettings({ isNightTheme })}
        />
        <ChoiceRow
          label="Units"
          options={UNITS_OPTIONS}
          selection={settings.units}
          onSelect={(units) => changeSettings({ units })}
        />
        <SwitchRow
          label="End notifications"
          caption="Tells you when a timed session finishes"
          isOn={settings.notifyEnd}
          onChange={(notifyEnd) => changeSettings({ notifyEnd })}
        />
      </RowCard>
      <Section title="Your camera">
        <RowCard>
          <LinkRow
            icon={Camera}
            label="Camera profile"
            caption="What your camera can keep up with"
            onPress={() => router.push('/camera-profile')}
          />
          <IrBrandRow />
        </RowCard>
        <SensorFormatFields />
      </Section>
      <Section title="Help">
        <RowCard>
          <LinkRow icon={BookOpen} label="Manual" onPress={() => router.push('/help')} />
          <LinkRow icon={CircleQuestionMark} label="FAQ" onPress={() => router.push('/help/faq')} />
          <SwitchRow
            label="Send crash reports"
            caption="Errors only. Never your location, photos, sound or preset names."
            isOn={settings.crashReporting}
            onChange={(crashReporting) => changeSettings({ crashReporting })}
          />
        </RowCard>
      </Section>
    </TabScreen>
  );
}
