import { screen } from '@testing-library/react-native';

import { openCalculator } from '@test/helpers/openCalculator';
import { renderApp, type TestApp } from '@test/helpers/renderApp';
import { advanceTime, fillFields, pressButton } from '@test/helpers/userActions';

const FIELD_LABEL = 'Latitude, longitude';

async function openSolar() {
  const app = await renderApp();
  await openCalculator('Solar');
  return app;
}

function delayPosition({ services }: TestApp, delayMs: number): void {
  services.location.getCurrentPosition = () =>
    new Promise((resolve) => setTimeout(() => resolve({ lat: 51.5, lon: 0 }), delayMs));
}

it('asks for a location without prompting for the permission', async () => {
  const { services } = await openSolar();

  expect(screen.getByText('Where will you shoot?')).toBeOnTheScreen();
  expect(services.permissions.getRequestedNames()).not.toContain('location');
});

it('stores a pasted pair as the last location', async () => {
  const { store } = await openSolar();

  await fillFields({ [FIELD_LABEL]: `33°51'00"S 151°12'00"E` });

  expect(store.getState().settings.lastLocation).toEqual({ lat: -33.85, lon: 151.2 });
});

it('hides the times of the previous location while the text is invalid', async () => {
  await openSolar();
  await fillFields({ [FIELD_LABEL]: '35.68, 139.69' });

  await fillFields({ [FIELD_LABEL]: '139.69, 35.68' });

  expect(screen.getByText(/^Latitude runs from/)).toBeOnTheScreen();
  expect(screen.queryByText('Tokyo time')).not.toBeOnTheScreen();
});

describe('Use my location', () => {
  it('fills in the position', async () => {
    await openSolar();

    await pressButton('Use my location');

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('51.4779, -0.0015');
  });

  it('offers the settings after a denial', async () => {
    const { services } = await openSolar();
    services.permissions.setGranted('location', false);

    await pressButton('Use my location');
    await pressButton('Open settings');

    expect(services.permissions.getOpenedPages()).toEqual(['app']);
  });

  it('reports a failed request', async () => {
    const { services } = await openSolar();
    services.location.getCurrentPosition = () => Promise.reject(new Error('location is off'));

    await pressButton('Use my location');

    expect(screen.getByText('Couldn’t find your position')).toBeOnTheScreen();
  });

  it('times out after 45 s', async () => {
    delayPosition(await openSolar(), 600_000);

    await pressButton('Use my location');
    await advanceTime(45_000);

    expect(screen.getByText('Couldn’t find your position')).toBeOnTheScreen();
  });

  it('does not replace coordinates that were typed while it waited', async () => {
    delayPosition(await openSolar(), 5000);
    await pressButton('Use my location');

    await fillFields({ [FIELD_LABEL]: '35.68, 139.69' });
    await advanceTime(5000);

    expect(screen.getByLabelText(FIELD_LABEL)).toHaveDisplayValue('35.68, 139.69');
  });
});
