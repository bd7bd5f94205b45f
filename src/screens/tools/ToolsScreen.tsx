import { useRouter } from 'expo-router';
import Contrast from 'lucide-react-native/icons/contrast';
import Focus from 'lucide-react-native/icons/focus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunset from 'lucide-react-native/icons/sunset';
import type { ReactElement } from 'react';

import { RowCard } from '@/ui/Card';
import { LinkRow } from '@/ui/LinkRow';

import { TabScreen } from '../common/TabScreen';

const CALCULATORS = [
  {
    name: 'depth-of-field',
    icon: Focus,
    label: 'Depth of field',
    caption: 'Sharp range and hyperfocal distance',
  },
  {
    name: 'nd-filter',
    icon: Contrast,
    label: 'ND filter',
    caption: 'Exposure with one filter or a stack',
  },
  {
    name: 'star-scape',
    icon: Sparkles,
    label: 'Star-scape',
    caption: 'The longest exposure without trails',
  },
  {
    name: 'solar',
    icon: Sunset,
    label: 'Solar',
    caption: 'Sunrise, sunset, twilight and the moon',
  },
];

export function ToolsScreen(): ReactElement {
  const router = useRouter();
  return (
    <TabScreen title="Tools">
      {CALCULATORS.map(({ name, ...row }) => (
        <RowCard key={name}>
          <LinkRow {...row} onPress={() => router.push(`/calculators/${name}`)} />
        </RowCard>
      ))}
    </TabScreen>
  );
}
