import { screen } from '@testing-library/react-native';

import { settingsChanged } from '@/store/settingsSlice';
import { relaunchApp, renderConnectedApp } from '@test/helpers/renderApp';
import { createTestEnvironment } from '@test/helpers/testEnvironment';
import {
  advanceTime,
  changeEnvironment,
  fillFields,
  goBack,
  openTab,
  pressButton,
  pressStop,
  selectOption,
} from '@test/helpers/userActions';

const DURING_FRAME_3_MS = 2900;
const AFTER_FRAME_3_MS = 3700;

async function openAssistant(isBaseProtocol = false) {
  const app = await renderConnectedApp(createTestEnvironment({ isBaseProtocol }));
  await pressButton('Droplet');
  await pressButton('Droplet assistant');
  return app;
}

async function runSweep(durationMs: number, isBaseProtocol = false) {
  const app = await openAssistant(isBaseProtocol);
  await fillFields({ From: '300', To: '400', Step: '5', 'Settling time': '1' });
  await pressButton('Start sweep');
  await advanceTime(durationMs);
  return app;
}

function getRangeTexts(): string[] {
  return ['From', 'To', 'Step'].map((label) => screen.getByLabelText(label).props.value);
}

describe('the estimate', () => {
  it('becomes a delay of 319 ms for a valve at 0.5 m', async () => {
    await openAssistant();
    await fillFields({ 'Valve height': '50 cm' });

    await pressButton('Use as delay');

    expect(screen.getByLabelText('Trigger delay')).toHaveDisplayValue('319 ms');
  });

  it('reads a bare height in feet with imperial units', async () => {
    const { store } = await openAssistant();
    await changeEnvironment(() => void store.dispatch(settingsChanged({ units: 'imperial' })));

    await fillFields({ 'Valve height': '2' });

    expect(screen.getByLabelText('Fall time: 353 ms')).toBeOnTheScreen();
  });

  it('sets the range of the sweep', async () => {
    await openAssistant();

    await pressButton('Set range');

    expect(getRangeTexts()).toEqual(['315 ms', '555 ms', '10 ms']);
  });
});

describe('a sweep', () => {
  it('is refused beyond 50 frames', async () => {
    await openAssistant();

    await fillFields({ From: '300', To: '400', Step: '1' });

    expect(screen.getByText(/101 frames, and the limit is 50/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Start sweep' })).toBeDisabled();
  });

  it('says why it cannot fire a flash by infrared', async () => {
    await renderConnectedApp();
    await pressButton('Droplet');
    await selectOption('Flash');
    await selectOption('Infrared');

    await pressButton('Droplet assistant');

    expect(screen.getByText('The flash can’t fire')).toBeOnTheScreen();
  });

  it('shows the current frame and its delay', async () => {
    await runSweep(AFTER_FRAME_3_MS);

    expect(screen.getByLabelText('Frame: 3 of 21')).toBeOnTheScreen();
    expect(screen.getByLabelText('Delay: 310 ms')).toBeOnTheScreen();
  });

  it.each([false, true])(
    'adopts 335 ms for frame 8 with isBaseProtocol=%s',
    async (isBaseProtocol) => {
      await runSweep(32_000, isBaseProtocol);
      expect(screen.getByLabelText('21 of 21 shots')).toBeOnTheScreen();

      await selectOption('8');
      await pressButton('Use 335 ms');

      expect(screen.getByLabelText('Trigger delay')).toHaveDisplayValue('335 ms');
    },
  );

  it('prepares a finer sweep around a frame picked after Stop', async () => {
    await runSweep(AFTER_FRAME_3_MS);
    await pressStop();

    await selectOption('3');
    await pressButton('Sweep finer');

    expect(getRangeTexts()).toEqual(['305 ms', '315 ms', '1 ms']);
  });

  it('offers the frame that a disconnect left unconfirmed', async () => {
    const { simulator } = await runSweep(DURING_FRAME_3_MS);

    await changeEnvironment(() => simulator.setInRange(false));

    expect(screen.getAllByRole('radio')).toHaveLength(3);
    expect(screen.getByText(/Frame 3 wasn’t confirmed/)).toBeOnTheScreen();
  });

  it('asks for the valve kit', async () => {
    const { simulator } = await openAssistant();
    simulator.setValveConnected(false);

    await pressButton('Start sweep');

    expect(screen.getByText('Connect the valve kit')).toBeOnTheScreen();
    expect(screen.queryByText('Pick the best frame')).toBeNull();
  });

  it('stops when the user leaves its screen', async () => {
    const { store } = await runSweep(AFTER_FRAME_3_MS);

    await goBack();

    expect(store.getState().history.sessions).toMatchObject([{ endReason: 'stopped' }]);
  });

  it('lets a frame be picked from History after a relaunch', async () => {
    await relaunchApp(await runSweep(AFTER_FRAME_3_MS));
    await openTab('History');
    await pressButton(/^Droplet sweep · 3 shots/);

    await selectOption('2');
    await pressButton('Use 305 ms');

    expect(screen.getByLabelText('Trigger delay')).toHaveDisplayValue('305 ms');
  });
});
