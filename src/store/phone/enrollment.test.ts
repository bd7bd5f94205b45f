import type { FakeServices } from '@dev/createFakeServices';
import { enrollSyntheticPhrase } from '@dev/signals/syntheticEnrollment';
import { synthesizePhrase } from '@dev/signals/syntheticPhrase';
import { advanceTime, launchStore, type StoreHarness } from '@test/helpers/storeHarness';

import { startListeningForPhrase } from './enrollment';
import { settingsChanged } from '../settingsSlice';

const OLD_TEMPLATES = enrollSyntheticPhrase(2);

beforeEach(() => jest.useFakeTimers());

async function launchEnrollment() {
  const app = await launchStore();
  app.store.dispatch(settingsChanged({ phraseTemplates: OLD_TEMPLATES }));
  await app.store.dispatch(startListeningForPhrase());
  return app;
}

async function speakPhrases({ services }: StoreHarness, phraseIndices: number[]) {
  for (const [variationIndex, phraseIndex] of phraseIndices.entries()) {
    services.microphone.playSamples(synthesizePhrase(phraseIndex, variationIndex));
    await advanceTime(2500);
  }
}

it('keeps the old phrase after two recordings', async () => {
  const app = await launchEnrollment();

  await speakPhrases(app, [0, 0]);

  expect(app.store.getState().enrollment.templates).toHaveLength(2);
  expect(app.store.getState().settings.phraseTemplates).toEqual(OLD_TEMPLATES);
});

it('replaces the phrase and releases the microphone after three recordings', async () => {
  const app = await launchEnrollment();

  await speakPhrases(app, [0, 0, 0]);

  const { settings, enrollment } = app.store.getState();
  expect(settings.phraseTemplates).toEqual(enrollment.templates);
  expect(app.services.microphone.isActive()).toBe(false);
});

it('refuses a different phrase and keeps the accepted recording', async () => {
  const app = await launchEnrollment();

  await speakPhrases(app, [0, 1]);

  expect(app.store.getState().enrollment).toMatchObject({
    problem: 'differentPhrase',
    templates: [expect.anything()],
  });
});

it.each<[string, (services: FakeServices) => void]>([
  ['the background', ({ appLifecycle }) => appLifecycle.setForeground(false)],
  ['an interruption', ({ microphone }) => microphone.setInterrupted(true)],
  ['a microphone error', ({ microphone }) => microphone.emitError()],
])('stops listening on %s', async (_, interruptRecording) => {
  const { store, services } = await launchEnrollment();

  interruptRecording(services);
  await advanceTime();

  expect(store.getState().enrollment.problem).toBe('interrupted');
  expect(services.microphone.isActive()).toBe(false);
});

it('releases a microphone that is interrupted from the start', async () => {
  const { store, services } = await launchStore();
  services.microphone.setInterrupted(true);

  await store.dispatch(startListeningForPhrase());

  expect(services.microphone.isActive()).toBe(false);
});
