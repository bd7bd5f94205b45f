import { Stack, useRouter } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MODES } from '@/domain/modes/modes';
import { useAppSelector } from '@/store/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { IconButton } from '@/ui/IconButton';
import { LinkRow } from '@/ui/LinkRow';

import { CardList } from '../common/CardList';
import { getModeIcon } from '../common/modeIcons';
import { useOpenSetup } from '../common/useOpenSetup';

export function PresetsScreen(): ReactElement {
  const router = useRouter();
  const openSetup = useOpenSetup('push');
  const { bottom } = useSafeAreaInsets();
  const presets = useAppSelector((state) => state.presets.presets);
  const presetsByMode = Object.keys(MODES).flatMap((mode) =>
    presets.filter(({ config }) => config.mode === mode),
  );
  return (
    <>
      <Stack.Screen options={{ title: 'Presets' }} />
      <CardList
        items={presetsByMode}
        bottomInset={bottom}
        emptyState={
          <EmptyState
            icon={Bookmark}
            title="No presets"
            message="Set up a mode and tap Save as preset to keep it here."
          />
        }
        renderRow={({ id, name, config }) => (
          <LinkRow
            icon={getModeIcon(config.mode)}
            label={name}
            caption={MODES[config.mode].title}
            action={
              <IconButton
                icon={Pencil}
                label={`Edit ${name}`}
                onPress={() => router.push(`/presets/${id}`)}
              />
            }
            onPress={() => openSetup(config)}
          />
        )}
      />
    </>
  );
}
