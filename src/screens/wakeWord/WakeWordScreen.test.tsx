import { screen } from '@testing-library/react-native';

import { synthesizePhrase } from '@dev/signals/syntheticPhrase';
import { ARMING_MS } from '@test/helpers/phoneHarness';
import { renderModeSetup, type TestApp } from '@test/helpers/renderApp';
import { advanceTime, goBack, pressButton } from '@test/helpers/userActions';

async function renderRecording() {
  const app = await renderModeSetup('Wake word');
  await pressButton('Record your phrase');
  await pressButton('Record');
  return app;
}

async function speakPhrase({ services }: TestApp, variationIndex: number) {
  services.microphone.playSamples(synthesizePhrase(0, variationIndex));
  await advanceTime(2500);
}

it('records a phrase that then fires the trigger', async () => {
  const app = await renderRecording();
  for (const variationIndex of [0, 1, 2]) await speakPhrase(app, variationIndex);
  await pressButton('Done');
  await pressButton('Start');
  await advanceTime(ARMING_MS);

  await speakPhrase(app, 3);
  await advanceTime(2000);

  expect(app.simulator.getFireCount()).toBe(1);
});

it('discards the recordings on Start over', async () => {
  await speakPhrase(await renderRecording(), 0);

  await pressButton('Start over');

  expect(screen.getByLabelText('0 of 3 recorded')).toBeOnTheScreen();
});

it('says that nothing was heard after 5 s of silence', async () => {
  await renderRecording();

  await advanceTime(5200);

  expect(screen.getByText('Nothing was heard')).toBeOnTheScreen();
});

it('releases the microphone when the screen closes', async () => {
  const { services } = await renderRecording();

  await goBack();

  expect(services.microphone.isActive()).toBe(false);
});
