import { screen } from '@testing-library/react-native';

import { renderConnectedApp } from '@test/helpers/renderApp';
import { pressButton } from '@test/helpers/userActions';

async function startMotionWithoutCamera() {
  const app = await renderConnectedApp();
  app.services.permissions.setGranted('camera', false);
  await pressButton('Motion');
  await pressButton('Start');
  return app;
}

describe('acceptance check 10: Motion with the camera permission denied', () => {
  it('explains why the camera is needed', async () => {
    await startMotionWithoutCamera();

    expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
    expect(screen.getByText(/needs the camera to see the scene/)).toBeOnTheScreen();
  });

  it('does not start the mode', async () => {
    const { store, services } = await startMotionWithoutCamera();

    expect(store.getState()).toMatchObject({ sessions: [], history: { sessions: [] } });
    expect(services.phoneCamera.isActive()).toBe(false);
  });

  it('links to the system settings', async () => {
    const { services } = await startMotionWithoutCamera();

    await pressButton('Open settings');

    expect(services.permissions.getOpenedPages()).toEqual(['app']);
  });

  it('starts once the permission is granted', async () => {
    const { services } = await startMotionWithoutCamera();
    services.permissions.setGranted('camera', true);

    await pressButton('Start');

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });
});
