import { screen } from '@testing-library/react-native';

import { openCalculator } from '@test/helpers/openCalculator';
import { relaunchApp, renderApp } from '@test/helpers/renderApp';
import { advanceTime, fillFields, openTab, selectOption } from '@test/helpers/userActions';

function openDepthOfField(distanceText: string): Promise<void> {
  return openCalculator('Depth of field', {
    'Focal length': '50',
    Aperture: '8',
    'Subject distance': distanceText,
  });
}

it('shows an infinite far limit beyond the hyperfocal distance', async () => {
  await renderApp();

  await openDepthOfField('11');

  expect(screen.getByLabelText('Far limit: ∞')).toBeOnTheScreen();
});

it('divides the depth around the subject', async () => {
  await renderApp();

  await openDepthOfField('5');

  expect(screen.getByLabelText('Total depth: 6.1 m')).toBeOnTheScreen();
  expect(screen.getByText('1.6 m in front, 4.5 m behind')).toBeOnTheScreen();
});

it('refuses a subject at the focal length', async () => {
  await renderApp();

  await openDepthOfField('5 cm');

  expect(screen.getByText('Must be greater than the focal length')).toBeOnTheScreen();
  expect(screen.getByLabelText('Total depth: –')).toBeOnTheScreen();
});

it('reads and shows feet with imperial units', async () => {
  await renderApp();
  await openTab('Settings');
  await selectOption('Imperial');

  await openDepthOfField('10');

  expect(screen.getByLabelText('Near limit: 7.8 ft')).toBeOnTheScreen();
});

it('follows a custom circle of confusion', async () => {
  await renderApp();
  await openDepthOfField('5');

  await selectOption('Custom');
  await fillFields({ 'Circle of confusion': '0.01' });

  expect(screen.getByLabelText('Hyperfocal: 31.3 m')).toBeOnTheScreen();
});

it('keeps the last valid inputs across a relaunch', async () => {
  const app = await renderApp();
  await openDepthOfField('5');
  await fillFields({ Aperture: 'wide' });
  await advanceTime(100);

  await relaunchApp(app);
  await openCalculator('Depth of field');

  expect(screen.getByLabelText('Total depth: 6.1 m')).toBeOnTheScreen();
});
