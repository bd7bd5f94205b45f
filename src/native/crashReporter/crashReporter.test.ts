import { getIsolationScope } from '@sentry/react-native';
import { Platform } from 'react-native';

import { LinkError } from '@/services/link/linkError';
import { getSentEnvelopes, getSentEvents, nativeSentry } from '@test/helpers/nativeSentry';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => {
  // Importing Sentry starts an interval, which would keep Jest from exiting.
  jest.useFakeTimers();
  const { NativeModules } = jest.requireActual('react-native');
  NativeModules.RNSentry = jest.requireActual('@test/helpers/nativeSentry').nativeSentry;
  return jest.requireActual('@sentry/react-native');
});

const TAGS = { mode: 'timelapse', firmware: '1.4.0', connectionState: 'connected' };

function createLinkError() {
  return new LinkError('notAnswering', 'status reply timed out after timeoutMs=3000');
}

function flushOperations() {
  return jest.advanceTimersByTimeAsync(100);
}

async function createEnabledReporter() {
  const reporter = createCrashReporter();
  reporter.setEnabled(true);
  await flushOperations();
  return reporter;
}

beforeAll(() => ErrorUtils.setGlobalHandler(() => {}));

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  process.env.EXPO_PUBLIC_SENTRY_DSN = 'https://key@sentry.invalid/1';
  getIsolationScope().clear();
});

describe('consent', () => {
  it('makes no native call before opt-in', async () => {
    const reporter = createCrashReporter();

    reporter.setEnabled(false);
    reporter.setTags(TAGS);
    reporter.addBreadcrumb('session', 'running');
    reporter.captureError(createLinkError());
    await flushOperations();

    expect(Object.values(nativeSentry).filter(({ mock }) => mock.calls.length > 0)).toEqual([]);
  });

  it('initializes nothing without a DSN', async () => {
    process.env.EXPO_PUBLIC_SENTRY_DSN = '';

    await createEnabledReporter();

    expect(nativeSentry.initNativeSdk).not.toHaveBeenCalled();
  });

  it('applies tags that were set before opt-in', async () => {
    const reporter = createCrashReporter();
    reporter.setTags(TAGS);

    reporter.setEnabled(true);
    reporter.captureError(createLinkError());
    await flushOperations();

    expect(getSentEvents()).toMatchObject([{ tags: TAGS }]);
  });

  it('closes the native SDK at opt-out', async () => {
    const reporter = await createEnabledReporter();

    reporter.setEnabled(false);
    await flushOperations();

    expect(nativeSentry.closeNativeSdk).toHaveBeenCalledTimes(1);
  });

  it('sends no pending, captured or uncaught error after opt-out', async () => {
    const reporter = await createEnabledReporter();
    reporter.captureError(new Error('pending'));

    reporter.setEnabled(false);
    reporter.captureError(createLinkError());
    ErrorUtils.getGlobalHandler()(new TypeError('uncaught'), true);
    await flushOperations();

    expect(getSentEnvelopes()).toEqual([]);
  });

  it('starts without earlier breadcrumbs after a second opt-in', async () => {
    const reporter = await createEnabledReporter();
    reporter.addBreadcrumb('session', 'armed');
    reporter.setEnabled(false);
    await jest.advanceTimersByTimeAsync(0);
    reporter.addBreadcrumb('session', 'running');

    reporter.setEnabled(true);
    reporter.addBreadcrumb('session', 'error');
    reporter.captureError(createLinkError());
    await flushOperations();

    expect(getSentEvents()).toMatchObject([{ breadcrumbs: [{ message: 'error' }] }]);
  });
});

describe('report contents', () => {
  it('hands a link error with its context to the native offline queue', async () => {
    const reporter = await createEnabledReporter();
    reporter.addBreadcrumb('connection', 'connected');

    reporter.captureError(createLinkError());
    await flushOperations();

    const expectedValue = 'notAnswering: status reply timed out after timeoutMs=3000';
    expect(getSentEvents()).toMatchObject([
      {
        release: 'com.example.cameratrigger@1.0.0+1',
        exception: { values: [{ type: 'LinkError', value: expectedValue }] },
        breadcrumbs: [{ category: 'connection', message: 'connected' }],
        contexts: { device: { model: 'Pixel 8' }, os: { version: '15' } },
        sdk: { settings: { infer_ip: 'never' } },
      },
    ]);
  });

  it('reports an uncaught error with its stack, without the installation directory', async () => {
    await createEnabledReporter();
    const error = new TypeError('x');
    error.stack = 'TypeError: x\n    at startSession (address at /var/A1/T.app/main.jsbundle:1:42)';

    ErrorUtils.getGlobalHandler()(error, true);
    await flushOperations();

    const bundleName = Platform.select({ ios: 'main.jsbundle', android: 'index.android.bundle' });
    const frames = [{ function: 'startSession', filename: `app:///${bundleName}`, colno: 42 }];
    expect(getSentEvents()).toMatchObject([
      { level: 'fatal', exception: { values: [{ type: 'TypeError', stacktrace: { frames } }] } },
    ]);
  });

  it('reports the code of a native error in place of its message', async () => {
    const reporter = await createEnabledReporter();

    reporter.captureError(Object.assign(new Error('/files/a'), { code: 'ERR_UNABLE_TO_WRITE' }));
    await flushOperations();

    expect(getSentEvents()).toMatchObject([
      { exception: { values: [{ value: 'ERR_UNABLE_TO_WRITE' }] } },
    ]);
  });

  it.each([
    ['78.2232', new Error('no sunrise at 78.2232, 15.6267')],
    ['C4:7F:51', new Error('Device C4:7F:51:0A:33:9E was disconnected')],
    ['Sunset TL', new Error('save failed', { cause: new Error('duplicate name Sunset TL') })],
    ['Milky Way', { presetName: 'Milky Way' }],
    ['selfie.jpg', 'file:///cache/selfie.jpg'],
    ['Lofoten', new Error('Call rejected.\n→ Caused by: Lofoten not in /data/Lofoten.json')],
    ['installation-id', createLinkError()],
    ['Studio phone', createLinkError()],
    ['Europe/Oslo', createLinkError()],
    ['example.invalid', createLinkError()],
  ])('keeps %s out of the envelope', async (privateText, error) => {
    const reporter = await createEnabledReporter();

    reporter.captureError(error);
    await flushOperations();

    expect(getSentEnvelopes()).toEqual([expect.not.stringContaining(privateText)]);
  });

  it('disables native events, which would bypass the filter', async () => {
    await createEnabledReporter();

    expect(nativeSentry.initNativeSdk).toHaveBeenCalledWith(
      expect.objectContaining({
        enableNativeCrashHandling: false,
        enableAutoSessionTracking: false,
      }),
    );
  });
});
