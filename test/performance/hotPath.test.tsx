import { act } from '@testing-library/react-native';

import * as textModule from '@/ui/Text';
import { addNoise, createSilence, splitIntoBuffers } from '@test/helpers/audioSignals';
import { ARMING_MS, stubSensor } from '@test/helpers/phoneHarness';
import { renderModeSetup } from '@test/helpers/renderApp';
import { advanceTime, pressButton } from '@test/helpers/userActions';

const METER_TEXTS: unknown[] = ['Sound level', 'Fires past the mark'];
/** The fake transport sets a timer for its latency before it reports a write. */
const TRANSPORT_TIMER_COUNT = 1;
const NOISE = addNoise(createSilence(1), -60);
const QUIET_BUFFER = NOISE.subarray(0, 256);
const LOUD_BUFFER = new Float32Array(256).fill(0.5);

// Every part of the screen has text, so the calls of Text show which parts have rendered.
const renderText = jest.spyOn(textModule, 'Text');

function listRenderedTexts(): unknown[] {
  return renderText.mock.calls.map(([{ children }]) => children);
}

async function renderArmedSound() {
  const app = await renderModeSetup('Phone sound');
  const emitBuffer = stubSensor(app.services.microphone);
  await pressButton('Start');
  await act(() => splitIntoBuffers(NOISE).forEach(emitBuffer));
  await advanceTime(ARMING_MS);
  const onDispatch = jest.fn();
  app.store.subscribe(onDispatch);
  renderText.mockClear();
  return { ...app, emitBuffer, onDispatch };
}

/** Spreads `readingCount` readings over one second, and returns the texts that rendered in it. */
async function playReadings(emitBuffer: (buffer: Float32Array) => void, readingCount: number) {
  renderText.mockClear();
  for (let elapsedMs = 0; elapsedMs < 1000; elapsedMs += 10) {
    for (let index = 0; index < readingCount / 100; index++) emitBuffer(QUIET_BUFFER);
    await advanceTime(10);
  }
  return listRenderedTexts();
}

it('writes fire inside the sensor callback, before any dispatch, render or timer', async () => {
  const { services, emitBuffer, onDispatch } = await renderArmedSound();
  const earlierTimerCount = jest.getTimerCount();
  const events: unknown[] = [];
  services.transport.onWrite((packet) =>
    events.push({
      line: String.fromCharCode(...packet),
      dispatchCount: onDispatch.mock.calls.length,
      renderCount: listRenderedTexts().length,
      timerCount: jest.getTimerCount() - earlierTimerCount - TRANSPORT_TIMER_COUNT,
    }),
  );

  await act(() => {
    emitBuffer(LOUD_BUFFER);
    events.push('callback returned');
  });

  expect(events).toEqual([
    { line: '{"op":"fire"}\n', dispatchCount: 0, renderCount: 0, timerCount: 0 },
    'callback returned',
  ]);
});

describe('1,000 readings in one second', () => {
  it('cause no dispatch', async () => {
    const { emitBuffer, onDispatch } = await renderArmedSound();

    await playReadings(emitBuffer, 1000);

    expect(onDispatch).not.toHaveBeenCalled();
  });

  it('render the meter at most 30 times', async () => {
    const { emitBuffer } = await renderArmedSound();

    const texts = await playReadings(emitBuffer, 1000);

    const renderCount = texts.filter((text) => text === 'Sound level').length;
    expect(renderCount).toBeGreaterThan(20);
    expect(renderCount).toBeLessThanOrEqual(30);
  });

  it('render nothing else but what a second without readings does', async () => {
    const { emitBuffer } = await renderArmedSound();
    const clockTexts = await playReadings(emitBuffer, 0);

    const texts = await playReadings(emitBuffer, 1000);

    expect(texts.filter((text) => !METER_TEXTS.includes(text))).toHaveLength(clockTexts.length);
  });
});
