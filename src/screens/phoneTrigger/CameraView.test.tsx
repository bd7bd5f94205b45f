import { screen } from '@testing-library/react-native';

import type { CameraPreviewProps } from '@/services/phoneCamera';
import { renderApp } from '@test/helpers/renderApp';
import { changeEnvironment, openTab, pressButton } from '@test/helpers/userActions';

/** Presses `buttonNames` on the Modes tab. Returns a function that gives the preview's latest props. */
async function renderPreview(...buttonNames: (string | RegExp)[]) {
  const { services } = await renderApp();
  const Preview = jest.fn((_: CameraPreviewProps) => null);
  services.phoneCamera.Preview = Preview;
  await openTab('Modes');
  for (const name of buttonNames) await pressButton(name);
  return () => Preview.mock.lastCall?.[0];
}

describe.each([
  { title: 'Smile', buttonNames: ['Smile', 'Start'], errorTitle: 'The phone’s sensor stopped' },
  { title: 'the selfie remote', buttonNames: [/^Selfie remote/], errorTitle: 'The camera stopped' },
])('the camera view of $title', ({ buttonNames, errorTitle }) => {
  it('passes the chosen lens and zoom to the camera', async () => {
    const getPreviewProps = await renderPreview(...buttonNames);

    await pressButton('Switch to the back lens');
    await pressButton('Zoom in');

    expect(getPreviewProps()).toMatchObject({ facing: 'back', zoom: 2, isActive: true });
  });

  it('reports a camera error', async () => {
    const getPreviewProps = await renderPreview(...buttonNames);

    await changeEnvironment(() => getPreviewProps()?.onError(new Error('camera is in use')));

    expect(screen.getByText(errorTitle)).toBeOnTheScreen();
  });
});
