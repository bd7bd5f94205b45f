import { encodeText } from '@test/helpers/simulatorClient';
import {
  advanceTime,
  countCommands,
  getSession,
  launchRunningSession,
} from '@test/helpers/storeHarness';

beforeEach(() => jest.useFakeTimers());

it.each([
  ['a malformed line', '{"ev":"shot",\n'],
  ['an event with an invalid value', '{"ev":"shot","n":-4}\n'],
  ['an oversized line', `{"ev":"shot","n":7,"padding":"${'x'.repeat(4096)}"}\n`],
  ['an unknown event', '{"ev":"temperature","c":4}\n'],
  ['a flood of readings', '{"ev":"sensor","v":47}\n'.repeat(1000)],
  ['a flood of malformed lines', '???\n'.repeat(1000)],
])('continues the session on the same connection after %s', async (_, text) => {
  const { app, sessionId } = await launchRunningSession();
  const stateBefore = app.store.getState();

  app.simulator.sendRawBytes(encodeText(text));
  await advanceTime();
  expect(app.store.getState()).toBe(stateBefore);
  await advanceTime(95_000);

  expect(getSession(app, sessionId)).toMatchObject({ state: 'running', shotsTaken: 2 });
  expect(app.services.transport.getConnectAttemptCount()).toBe(1);
});

it('keeps a session that is still running after an unsolicited error', async () => {
  const { app, sessionId } = await launchRunningSession();

  app.simulator.sendRawBytes(encodeText('{"ev":"error","code":"OVERHEAT"}\n'));
  await advanceTime();

  expect(getSession(app, sessionId)).toMatchObject({ state: 'running', errorCode: 'OVERHEAT' });
});

it('answers a flood of errors with one status', async () => {
  const { app } = await launchRunningSession();
  const countBefore = countCommands(app.simulator, 'status');

  app.simulator.sendRawBytes(encodeText('{"ev":"error","code":"OVERHEAT"}\n'.repeat(500)));
  await advanceTime();

  expect(countCommands(app.simulator, 'status') - countBefore).toBe(1);
});
