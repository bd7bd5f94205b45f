import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { IconButton } from '@/ui/IconButton';

export function HelpButton({ page }: { page: string }): ReactElement {
  const router = useRouter();
  return (
    <IconButton icon={Info} label="Open the manual" onPress={() => router.push(`/help/${page}`)} />
  );
}
