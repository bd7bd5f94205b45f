import { screen } from '@testing-library/react-native';

import { openCalculator } from '@test/helpers/openCalculator';
import { renderApp } from '@test/helpers/renderApp';
import { pressButton, selectOption } from '@test/helpers/userActions';

describe('acceptance check 7: depth of field at 50 mm, f/8 and 5 m on full frame', () => {
  // The check quotes a far limit of 9.7 m, but its own formula gives 9.53 m.
  it('shows hyperfocal 10.5 m, near 3.4 m and far 9.5 m', async () => {
    await renderApp();

    await openCalculator('Depth of field', {
      'Focal length': '50 mm',
      Aperture: 'f/8',
      'Subject distance': '5 m',
    });

    expect(screen.getByLabelText('Hyperfocal: 10.5 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Near limit: 3.4 m')).toBeOnTheScreen();
    expect(screen.getByLabelText('Far limit: 9.5 m')).toBeOnTheScreen();
  });
});

describe('acceptance check 8: the 500 rule at 24 mm on APS-C', () => {
  it('shows 13.8 s', async () => {
    await renderApp();
    await openCalculator('Star-scape', { 'Focal length': '24' });

    await selectOption('APS-C');

    expect(screen.getByLabelText('500 rule: 13.8 s')).toBeOnTheScreen();
  });
});

describe('acceptance check 9: 1/60 s behind an ND1000 filter', () => {
  it('shows 17 s', async () => {
    await renderApp();
    await openCalculator('ND filter', { 'Base exposure': '1/60' });

    await pressButton('ND1000, 3.0 · 10 stops');

    expect(screen.getByLabelText('Exposure with filter: 17 s')).toBeOnTheScreen();
  });
});

describe('acceptance check 12: the sun at 78.2, 15.6 on 21 June', () => {
  it('shows "No sunset"', async () => {
    await renderApp();

    await openCalculator('Solar', { 'Latitude, longitude': '78.2, 15.6', Date: '2027-06-21' });

    expect(screen.getByLabelText('Polar day: No sunset')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunset: No sunset')).toBeOnTheScreen();
  });
});
