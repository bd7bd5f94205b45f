import { screen } from '@testing-library/react-native';

import { renderRunningSession } from '@test/helpers/renderApp';
import { advanceTime } from '@test/helpers/userActions';

interface TimedModeCase {
  title: string;
  textByLabel: Record<string, string>;
  durationMs: number;
  expectedCommand: string;
  expectedCount: string;
}

describe.each<TimedModeCase>([
  {
    title: 'Timelapse',
    textByLabel: { Interval: '1,5', Shots: '3' },
    durationMs: 3000,
    expectedCommand:
      '{"op":"start","mode":"timelapse","params":{"startDelayS":0,"intervalS":1.5,"shots":3,"bulbRamp":null,"notifyEnd":true}}',
    expectedCount: '3 of 3 shots',
  },
  {
    title: 'HDR',
    textByLabel: { 'Center exposure': '1/4' },
    durationMs: 6000,
    expectedCommand:
      '{"op":"start","mode":"hdr","params":{"frames":5,"evStep":1,"centerExpS":0.25}}',
    expectedCount: '5 of 5 shots',
  },
  {
    title: 'Star trail',
    textByLabel: { Exposure: '4"', Frames: '2' },
    durationMs: 9000,
    expectedCommand:
      '{"op":"start","mode":"startrail","params":{"exposureS":4,"frames":2,"gapS":1}}',
    expectedCount: '2 of 2 shots',
  },
  {
    title: 'Video',
    textByLabel: { 'Total length': '3', 'Segment length': '2' },
    durationMs: 180_000,
    expectedCommand: '{"op":"start","mode":"video","params":{"totalMin":3,"segmentMin":2}}',
    expectedCount: '2 of 2 shots',
  },
  {
    title: 'Droplet',
    textByLabel: { 'Drop 2 valve open': '25', 'Trigger delay': '0.35s' },
    durationMs: 350,
    expectedCommand:
      '{"op":"start","mode":"droplet","params":{"drops":[{"valveOpenMs":40,"gapMs":80},{"valveOpenMs":25,"gapMs":80}],"triggerDelayMs":350}}',
    expectedCount: '1 of 1 shot',
  },
])('$title', ({ title, textByLabel, durationMs, expectedCommand, expectedCount }) => {
  it('runs on the device until it is done', async () => {
    const { simulator } = await renderRunningSession(title, textByLabel);

    await advanceTime(durationMs);

    expect(simulator.getReceivedLines()).toContain(expectedCommand);
    expect(screen.getByLabelText(expectedCount)).toBeOnTheScreen();
    expect(screen.getByText('Done')).toBeOnTheScreen();
  });
});

describe('Daily timer, started at 12:00', () => {
  it('shoots when its period begins', async () => {
    const { simulator } = await renderRunningSession('Daily timer', { 'Start time': '12:01' });

    await advanceTime(61_000);

    expect(simulator.getReceivedLines()).toContain(
      '{"op":"start","mode":"dailyTimer","params":{"startTime":"12:01","endTime":"18:00","intervalS":600,"kind":"photo"}}',
    );
    expect(screen.getByLabelText('1 shot')).toBeOnTheScreen();
  });

  it('shows that the next shot is tomorrow once the period is over', async () => {
    await renderRunningSession('Daily timer', { 'End time': '11:00' });

    expect(screen.getByLabelText('Next shot: 9 Jan 08:00')).toBeOnTheScreen();
  });
});
