import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';

import { RowCard } from '@/ui/Card';
import { LinkRow } from '@/ui/LinkRow';
import { Section } from '@/ui/Section';

import { HELP_CHAPTERS } from './helpPages';
import { StackScreen } from '../common/StackScreen';

export function HelpContentsScreen(): ReactElement {
  const router = useRouter();
  return (
    <StackScreen title="Manual">
      {HELP_CHAPTERS.map((chapter) => (
        <Section key={chapter.title} title={chapter.title}>
          <RowCard>
            {chapter.pages.map(({ name, title }) => (
              <LinkRow key={name} label={title} onPress={() => router.push(`/help/${name}`)} />
            ))}
          </RowCard>
        </Section>
      ))}
    </StackScreen>
  );
}
