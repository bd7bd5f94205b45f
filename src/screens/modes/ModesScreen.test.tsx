import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/helpers/renderApp';
import { openTab } from '@test/helpers/userActions';

describe('ModesScreen without a device', () => {
  beforeEach(async () => {
    await renderApp();
    await openTab('Modes');
  });

  it('disables the 14 device tiles', () => {
    expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(14);
  });

  it('says "Connect a trigger"', () => {
    expect(screen.getByText('Connect a trigger')).toBeOnTheScreen();
  });

  it('leaves the phone modes enabled', () => {
    expect(screen.getByRole('button', { name: 'Smile' })).toBeEnabled();
  });
});
