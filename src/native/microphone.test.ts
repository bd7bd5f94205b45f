import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import { createMockSensorListener } from '@test/helpers/sensorListener';

import { createMicrophone } from './microphone';

const mockRecorder = {
  start: jest.fn(),
  stop: jest.fn(),
  onAudioReady: jest.fn(),
  onError: jest.fn(),
  clearOnAudioReady: jest.fn(),
  clearOnError: jest.fn(),
};

jest.mock('react-native-audio-api', () => ({
  AudioRecorder: jest.fn(() => mockRecorder),
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}));

const audioManager = jest.mocked(AudioManager);
const SAMPLES = Float32Array.of(0.5);
let completedCalls: string[];

async function completeCall(name: string, latencyMs: number) {
  await new Promise((resolve) => setTimeout(resolve, latencyMs));
  completedCalls.push(name);
}

function emitSamples() {
  mockRecorder.onAudioReady.mock.lastCall[1]({ buffer: { getChannelData: () => SAMPLES } });
}

function emitInterruption(type: 'began' | 'ended') {
  audioManager.addSystemEventListener.mock.lastCall?.[1]({ type, shouldResume: false });
}

async function startMicrophone(microphone = createMicrophone(), waitMs = 1000) {
  const listener = createMockSensorListener();
  const unsubscribe = microphone.subscribe(listener);
  await jest.advanceTimersByTimeAsync(waitMs);
  return { microphone, listener, unsubscribe };
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  completedCalls = [];
  const success = { status: 'success' };
  mockRecorder.onAudioReady.mockReturnValue(success);
  mockRecorder.start.mockImplementation(() => completeCall('start', 50).then(() => success));
  mockRecorder.stop.mockImplementation(() => completeCall('stop', 10).then(() => success));
  audioManager.setAudioSessionActivity.mockImplementation(() => completeCall('deactivate', 100));
});

describe('createMicrophone', () => {
  it('creates no recorder before subscribe', () => {
    createMicrophone();

    expect(AudioRecorder).not.toHaveBeenCalled();
  });

  it('selects an iOS session that records without input processing', async () => {
    await startMicrophone();

    expect(audioManager.setAudioSessionOptions).toHaveBeenCalledWith({
      iosCategory: 'playAndRecord',
      iosMode: 'measurement',
    });
  });

  it('delivers samples synchronously', async () => {
    const { listener } = await startMicrophone();

    emitSamples();

    expect(listener.onSample).toHaveBeenCalledWith(SAMPLES);
  });

  it('drops the buffer that is flushed after unsubscribe', async () => {
    const { listener, unsubscribe } = await startMicrophone();

    unsubscribe();
    emitSamples();
    await jest.runAllTimersAsync();

    expect(listener.onSample).not.toHaveBeenCalled();
  });

  it('waits for a pending start before it stops', async () => {
    const { unsubscribe } = await startMicrophone(createMicrophone(), 1);

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(completedCalls).toEqual(['start', 'stop', 'deactivate']);
  });

  it('completes a stop before the next start', async () => {
    const { microphone, unsubscribe } = await startMicrophone();

    unsubscribe();
    await startMicrophone(microphone);

    expect(completedCalls).toEqual(['start', 'stop', 'deactivate', 'start']);
  });

  it('starts again after a refused session deactivation', async () => {
    audioManager.setAudioSessionActivity.mockRejectedValue(new Error('busy'));
    const { microphone, unsubscribe } = await startMicrophone();

    unsubscribe();
    await startMicrophone(microphone);

    expect(completedCalls).toEqual(['start', 'stop', 'start']);
  });

  it('keeps one recorder running while a subscriber remains', async () => {
    const { microphone, unsubscribe } = await startMicrophone();
    await startMicrophone(microphone);

    unsubscribe();
    await jest.runAllTimersAsync();

    expect(completedCalls).toEqual(['start']);
  });

  it('reports a start that resolves with an error status, and releases the session', async () => {
    mockRecorder.start.mockResolvedValue({ status: 'error', message: 'no input' });

    const { listener } = await startMicrophone();

    expect(listener.onError).toHaveBeenCalledTimes(1);
    expect(completedCalls).toEqual(['stop', 'deactivate']);
  });

  it('reports a recorder error and abandons audio focus', async () => {
    const { listener } = await startMicrophone();

    mockRecorder.onError.mock.lastCall[0]({ message: 'stream closed' });
    await jest.runAllTimersAsync();

    expect(listener.onError).toHaveBeenCalledWith(new Error('microphone failed: stream closed'));
    expect(audioManager.observeAudioInterruptions).toHaveBeenLastCalledWith(false);
  });

  it('drops samples during an interruption', async () => {
    const { listener } = await startMicrophone();

    emitInterruption('began');
    emitSamples();

    expect(listener.onSample).not.toHaveBeenCalled();
  });

  it('restarts the recorder when an interruption ends', async () => {
    const { listener } = await startMicrophone();

    emitInterruption('began');
    emitInterruption('ended');
    await jest.runAllTimersAsync();

    expect(listener.onInterruptionChange.mock.calls).toEqual([[true], [false]]);
    expect(completedCalls).toEqual(['start', 'stop', 'deactivate', 'start']);
  });

  it('records for a new subscriber after an interruption that never ended', async () => {
    const { microphone, unsubscribe } = await startMicrophone();
    emitInterruption('began');
    unsubscribe();

    const { listener } = await startMicrophone(microphone);
    emitSamples();

    expect(listener.onSample).toHaveBeenCalledTimes(1);
  });
});
