import { screen } from '@testing-library/react-native';

import { renderConnectedApp, renderModeSetup } from '@test/helpers/renderApp';
import { pressButton, selectOption, toggleSwitch } from '@test/helpers/userActions';

it('hides Lens when no camera is used', async () => {
  await renderModeSetup('Phone sound');

  expect(screen.queryByText('Lens')).not.toBeOnTheScreen();
});

it('offers Lens in place of Pre-focus for the phone camera', async () => {
  await renderModeSetup('Phone sound');

  await selectOption('Phone camera');

  expect(screen.getByText('Lens')).toBeOnTheScreen();
  expect(screen.queryByText('Pre-focus')).not.toBeOnTheScreen();
});

it('keeps the value of a hidden field', async () => {
  await renderModeSetup('Phone sound');
  await toggleSwitch('Pre-focus');

  await selectOption('Phone camera');
  await selectOption('Trigger');

  expect(screen.getByRole('switch', { name: 'Pre-focus' })).not.toBeChecked();
});

it('gives the reason for a permission before it asks', async () => {
  const { services } = await renderConnectedApp();
  services.permissions.setGranted('microphone', false);

  await pressButton('Phone sound');

  expect(screen.getByText(/needs the microphone to listen/)).toBeOnTheScreen();
  expect(services.permissions.getRequestedNames()).not.toContain('microphone');
});
