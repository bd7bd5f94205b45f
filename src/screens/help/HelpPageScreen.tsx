import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { Banner } from '@/ui/Banner';
import { Text } from '@/ui/Text';

import { findHelpPage } from './helpPages';
import { ThemedMarkdown } from './ThemedMarkdown';
import { StackScreen } from '../common/StackScreen';
import { useServices } from '../common/useServices';

type PageState = { status: 'loading' | 'failed' } | { status: 'loaded'; markdown: string };

function PageContent({ assetId }: { assetId: number }): ReactElement {
  const { bundledAssets } = useServices();
  const [state, setState] = useState<PageState>({ status: 'loading' });

  useEffect(() => {
    if (state.status !== 'loading') return;
    bundledAssets.readText(assetId).then(
      (markdown) => setState({ status: 'loaded', markdown }),
      () => setState({ status: 'failed' }),
    );
  }, [assetId, bundledAssets, state.status]);

  switch (state.status) {
    case 'loading':
      return (
        <Text color="textMuted" isCentered>
          Loading…
        </Text>
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          title="Couldn’t open this page"
          message="Check that the phone has some free storage."
          action={{ label: 'Try again', onPress: () => setState({ status: 'loading' }) }}
        />
      );
    case 'loaded':
      return <ThemedMarkdown markdown={state.markdown} />;
  }
}

export function HelpPageScreen(): ReactElement {
  const page = findHelpPage(useLocalSearchParams<{ page: string }>().page);
  if (page === undefined) return <Redirect href="/help" />;
  return (
    <StackScreen title={page.title}>
      <PageContent key={page.name} assetId={page.assetId} />
    </StackScreen>
  );
}
