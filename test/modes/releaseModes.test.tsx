import { screen } from '@testing-library/react-native';

import { renderModeSetup } from '@test/helpers/renderApp';
import {
  advanceTime,
  changeEnvironment,
  goBack,
  openTab,
  pressButton,
  selectOption,
} from '@test/helpers/userActions';

async function startReleaseMode(title: string) {
  const app = await renderModeSetup('Shutter');
  await selectOption(title);
  await pressButton('Start');
  return app;
}

describe('Single', () => {
  it('sends fire for each press and counts the shots', async () => {
    const { simulator } = await renderModeSetup('Shutter');

    await pressButton('Fire');
    await pressButton('Fire');

    expect(simulator.getReceivedLines().slice(-2)).toEqual(['{"op":"fire"}', '{"op":"fire"}']);
    expect(screen.getByText('2 shots')).toBeOnTheScreen();
  });

  it('records a run of shots as one History entry', async () => {
    await renderModeSetup('Shutter');
    await pressButton('Fire');
    await pressButton('Fire');

    await goBack();
    await openTab('History');

    expect(screen.getByText(/^Single/)).toHaveTextContent('Single · 2 shots');
  });

  it('frees the device when another release mode is selected', async () => {
    await renderModeSetup('Shutter');
    await pressButton('Fire');

    await selectOption('Bulb');

    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });

  it('applies a change of port to the next shot', async () => {
    const { simulator } = await renderModeSetup('Shutter');
    await pressButton('Fire');

    await selectOption('Infrared');
    await pressButton('Fire');

    expect(simulator.getSnapshot().outputMethod).toBe('ir');
  });

  it('reports a shot that the device did not confirm', async () => {
    const { simulator } = await renderModeSetup('Shutter');
    simulator.disconnectAfterBytes('command', 3);

    await pressButton('Fire');

    expect(screen.getByText(/didn’t confirm that shot/)).toBeOnTheScreen();
  });

  it('disables the button while the device is out of range', async () => {
    const { simulator } = await renderModeSetup('Shutter');
    await pressButton('Fire');

    await changeEnvironment(() => simulator.setInRange(false));

    expect(screen.getByRole('button', { name: 'Fire' })).toBeDisabled();
  });
});

describe.each([
  {
    title: 'Hold',
    expectedCommand: '{"op":"start","mode":"hold","params":{"durationMs":1000}}',
    expectedShots: [{ startMs: 0, exposureMs: 1000 }],
  },
  {
    title: 'Bulb',
    expectedCommand: '{"op":"start","mode":"bulb","params":{"exposureS":30}}',
    expectedShots: [{ startMs: 0, exposureMs: 30_000 }],
  },
  {
    title: 'Burst',
    expectedCommand: '{"op":"start","mode":"burst","params":{"count":5,"gapMs":300}}',
    expectedShots: [0, 300, 600, 900, 1200].map((startMs) => ({ startMs, exposureMs: 0 })),
  },
  {
    title: 'Timer',
    expectedCommand: '{"op":"start","mode":"timer","params":{"delayS":10}}',
    expectedShots: [{ startMs: 10_000, exposureMs: 0 }],
  },
])('$title', ({ title, expectedCommand, expectedShots }) => {
  it('runs on the device and is then ready again', async () => {
    const { simulator } = await startReleaseMode(title);

    await advanceTime(30_000);

    expect(simulator.getReceivedLines()).toContain(expectedCommand);
    expect(simulator.getShots()).toEqual(expectedShots);
    expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
  });
});

describe.each([
  {
    title: 'Focus',
    expectedCommand: '{"op":"start","mode":"focus","params":{}}',
    output: 'isHalfPressed',
  },
  {
    title: 'Lock',
    expectedCommand: '{"op":"start","mode":"lock","params":{}}',
    output: 'isShutterOpen',
  },
])('$title', ({ title, expectedCommand, output }) => {
  it('holds its output', async () => {
    const { simulator } = await startReleaseMode(title);

    await advanceTime(10_000);

    expect(simulator.getReceivedLines()).toContain(expectedCommand);
    expect(simulator.getSnapshot()).toHaveProperty(output, true);
  });

  it('releases its output on Stop, without a confirmation', async () => {
    const { simulator } = await startReleaseMode(title);

    await pressButton('Stop');

    expect(simulator.getSnapshot()).toHaveProperty(output, false);
  });
});
