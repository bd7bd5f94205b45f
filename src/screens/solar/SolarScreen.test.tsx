import { screen } from '@testing-library/react-native';

import { openCalculator } from '@test/helpers/openCalculator';
import { relaunchApp, renderApp } from '@test/helpers/renderApp';
import { advanceTime, fillFields, pressButton } from '@test/helpers/userActions';

const TOKYO = '35.68, 139.69';
const TROMSO = '69.65, 18.96';

async function openSolarAt(isoTime: string, coordinatesText: string) {
  jest.setSystemTime(Date.parse(isoTime));
  const app = await renderApp();
  await openCalculator('Solar', { 'Latitude, longitude': coordinatesText });
  return app;
}

describe('times', () => {
  it("are those of today in the location's zone", async () => {
    await openSolarAt('2025-01-08T16:00Z', TOKYO);

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2025-01-09');
    expect(screen.getByText('Tokyo time')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunrise: 06:51')).toBeOnTheScreen();
    expect(screen.getByLabelText('Sunset: 16:45')).toBeOnTheScreen();
  });

  it('include civil twilight during polar night', async () => {
    await openSolarAt('2027-12-21T12:00Z', TROMSO);

    expect(screen.getByLabelText('Sunrise: No sunrise')).toBeOnTheScreen();
    expect(screen.getByLabelText('Civil dawn: 09:31')).toBeOnTheScreen();
    expect(screen.getByLabelText('Civil dusk: 13:53')).toBeOnTheScreen();
  });

  it('come with the moon phase', async () => {
    await openSolarAt('2025-01-14T03:00Z', TOKYO);

    expect(screen.getByLabelText('Phase: Full moon')).toBeOnTheScreen();
  });
});

describe('the countdown', () => {
  it('moves on to the following event when one passes', async () => {
    await openSolarAt('2025-01-09T16:44+09:00', TOKYO);
    expect(screen.getByText('Sunset in')).toBeOnTheScreen();

    await advanceTime(2 * 60_000);

    expect(screen.getByLabelText(/^Civil dusk in: 0:2[67]:\d\d$/)).toBeOnTheScreen();
  });

  it('returns to the earlier event when the clock moves back', async () => {
    await openSolarAt('2025-01-09T17:00+09:00', TOKYO);

    jest.setSystemTime(Date.parse('2025-01-09T16:00+09:00'));
    await advanceTime(1000);

    expect(screen.getByText('Sunset in')).toBeOnTheScreen();
  });

  it('finds the sunset that ends polar day', async () => {
    await openSolarAt('2027-06-21T12:00Z', '78.2, 15.6');

    expect(screen.getByLabelText(/^Sunset in: 6[45] d/)).toBeOnTheScreen();
  });
});

describe('the date', () => {
  it('advances at midnight while none is picked', async () => {
    await openSolarAt('2025-01-09T23:59:30+09:00', TOKYO);

    await advanceTime(60_000);

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2025-01-10');
  });

  it('returns to today with one tap', async () => {
    await openSolarAt('2025-01-09T03:00Z', TOKYO);
    await fillFields({ Date: '2025-06-21' });

    await pressButton('Today');

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2025-01-09');
  });

  it('is refused outside 1900 to 2100', async () => {
    await openSolarAt('2025-01-09T03:00Z', TOKYO);

    await fillFields({ Date: '0099-12-31' });

    expect(screen.getByText('Pick a year from 1900 to 2100')).toBeOnTheScreen();
  });

  it('is kept with the location across a relaunch', async () => {
    const app = await openSolarAt('2025-01-09T03:00Z', TOKYO);
    await fillFields({ Date: '2025-06-21' });
    await advanceTime(100);

    await relaunchApp(app);
    await openCalculator('Solar');

    expect(screen.getByLabelText('Date')).toHaveDisplayValue('2025-06-21');
    expect(screen.getByLabelText('Latitude, longitude')).toHaveDisplayValue('35.68, 139.69');
  });
});
