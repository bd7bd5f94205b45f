import { LinkError } from './linkError';
import { createWriteQueue } from './writeQueue';

const WRITE_LATENCY_MS = 100;

beforeEach(() => jest.useFakeTimers());

function createQueueFixture() {
  const controller = new AbortController();
  const write = jest.fn(
    (_: Uint8Array) => new Promise<void>((resolve) => setTimeout(resolve, WRITE_LATENCY_MS)),
  );
  const writeMessage = createWriteQueue(
    { maxPacketBytes: 4, write, setHighPriority: jest.fn() },
    controller.signal,
  );
  return {
    controller,
    write,
    getPackets: () => write.mock.calls.map(([packet]) => Buffer.from(packet).toString()),
    /** Resolves to 'written' or to the error's code. */
    writeText: (text: string, maxWaitMs = Infinity) =>
      writeMessage(Buffer.from(text), { maxWaitMs }).then(
        () => 'written',
        (error: LinkError) => error.code,
      ),
  };
}

it('hands the first packet to the transport synchronously', () => {
  const { writeText, getPackets } = createQueueFixture();

  void writeText('abcdef');

  expect(getPackets()).toEqual(['abcd']);
});

it('is synchronous again once the queue has drained', async () => {
  const { writeText, getPackets } = createQueueFixture();
  await Promise.all([writeText('a'), writeText('b'), jest.runAllTimersAsync()]);

  void writeText('c');

  expect(getPackets()).toEqual(['a', 'b', 'c']);
});

it('writes messages whole and in order', async () => {
  const { writeText, getPackets } = createQueueFixture();

  await Promise.all([writeText('aaaaaa'), writeText('bbbbb'), jest.runAllTimersAsync()]);

  expect(getPackets()).toEqual(['aaaa', 'aa', 'bbbb', 'b']);
});

it('drops a message that has waited too long, and writes the next', async () => {
  const { writeText, getPackets } = createQueueFixture();

  const results = Promise.all([writeText('aaaaaa'), writeText('b', 150), writeText('c')]);
  await jest.runAllTimersAsync();

  expect(await results).toEqual(['written', 'fireExpired', 'written']);
  expect(getPackets()).toEqual(['aaaa', 'aa', 'c']);
});

it('writes nothing after a failed packet', async () => {
  const { write, writeText, getPackets } = createQueueFixture();
  write.mockRejectedValueOnce(new LinkError('writeFailed', 'injected write failure'));

  const results = await Promise.all([writeText('aaaaaa'), writeText('b')]);

  expect(results).toEqual(['writeFailed', 'disconnected']);
  expect(getPackets()).toEqual(['aaaa']);
});

it('writes nothing after the signal aborts', async () => {
  const { controller, writeText, getPackets } = createQueueFixture();
  const results = Promise.all([writeText('aaaaaa'), writeText('b')]);

  controller.abort();
  await jest.runAllTimersAsync();

  expect(await results).toEqual(['disconnected', 'disconnected']);
  expect(getPackets()).toEqual(['aaaa']);
});
