import { screen } from '@testing-library/react-native';

import { renderModeSetup } from '@test/helpers/renderApp';

describe('acceptance check 4: HDR with 20 frames', () => {
  it('shows the error', async () => {
    await renderModeSetup('HDR', { Frames: '20' });

    expect(screen.getByText('1–19 odd frames')).toBeOnTheScreen();
  });

  it('disables Start', async () => {
    await renderModeSetup('HDR', { Frames: '20' });

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });
});
