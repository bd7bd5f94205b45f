import { screen } from '@testing-library/react-native';

import { openCalculator } from '@test/helpers/openCalculator';
import { relaunchApp, renderApp } from '@test/helpers/renderApp';
import { advanceTime } from '@test/helpers/userActions';

it('shows the NPF rule for the aperture and resolution', async () => {
  await renderApp();

  await openCalculator('Star-scape', {
    'Focal length': '14',
    Aperture: '1,8',
    'Pixel count': '45mp',
  });

  expect(screen.getByLabelText('NPF rule: 13.8 s')).toBeOnTheScreen();
});

it('keeps the inputs across a relaunch', async () => {
  const app = await renderApp();
  await openCalculator('Star-scape', { 'Pixel count': '45' });
  await advanceTime(100);

  await relaunchApp(app);
  await openCalculator('Star-scape');

  expect(screen.getByLabelText('Pixel count')).toHaveDisplayValue('45 MP');
});
