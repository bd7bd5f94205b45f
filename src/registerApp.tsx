import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { type ComponentType, Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { AppProviders } from './screens/navigation/AppProviders';
import type { Services } from './services/services';
import { createAppStore } from './store/createAppStore';
import { launchApp } from './store/launchApp';

/** The composition root of both entry points. `Wrapper` surrounds the screens, inside the providers. */
export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  const routes = require.context('./app');
  const store = createAppStore(services);
  void store.dispatch(launchApp());

  function RootComponent(): ReactElement {
    return (
      <AppProviders services={services} store={store}>
        <Wrapper>
          <ExpoRoot context={routes} />
        </Wrapper>
      </AppProviders>
    );
  }

  registerRootComponent(RootComponent);
}
