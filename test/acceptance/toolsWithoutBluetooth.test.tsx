import { screen } from '@testing-library/react-native';

import { openCalculator } from '@test/helpers/openCalculator';
import { renderApp } from '@test/helpers/renderApp';
import { createTestEnvironment } from '@test/helpers/testEnvironment';

describe('acceptance check 1: Tools on a fresh install with Bluetooth off', () => {
  it.each([
    ['Depth of field', { Aperture: 'f/11' }, 'Hyperfocal: 3.7 m'],
    ['ND filter', { 'Base exposure': '1/4' }, 'Exposure with filter: 16 s'],
    ['Star-scape', { 'Focal length': '14' }, '500 rule: 35.7 s'],
    ['Solar', { 'Latitude, longitude': '35.68, 139.69', Date: '2025-01-09' }, 'Civil dawn: 06:23'],
  ])('calculates in %s', async (title, textByLabel, expectedLabel) => {
    const environment = createTestEnvironment();
    environment.services.transport.setBluetoothState('off');
    await renderApp(environment);

    await openCalculator(title, textByLabel);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });
});
