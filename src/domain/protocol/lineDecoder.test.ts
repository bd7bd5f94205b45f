import * as fc from 'fast-check';

import { createLineDecoder } from './lineDecoder';

const OVERFLOW = Symbol('overflow');
const PROPERTY_OPTIONS = { seed: 1, numRuns: 200 };

function decodePackets(packets: Uint8Array[]): (string | symbol)[] {
  const outputs: (string | symbol)[] = [];
  const decodePacket = createLineDecoder({
    onLine: (line) => outputs.push(line),
    onOverflow: () => outputs.push(OVERFLOW),
  });
  packets.forEach(decodePacket);
  return outputs;
}

function decodeTexts(...texts: string[]): (string | symbol)[] {
  return decodePackets(texts.map((text) => Buffer.from(text)));
}

/** Events, newlines, multi-byte text, invalid UTF-8 and runs of about the size limit. */
const bytesArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom('\n', '{"ev":"shot","n":12}\n').map((text) => Buffer.from(text)),
      fc.string({ unit: 'binary' }).map((text) => Buffer.from(text)),
      fc.uint8Array(),
      fc.integer({ min: 4090, max: 4100 }).map((byteCount) => Buffer.alloc(byteCount, 'x')),
    ),
  )
  .map((parts) => Buffer.concat(parts));

it('joins a line that spans packets, and splits a packet that spans lines', () => {
  expect(decodeTexts('fir', 'st\nsecond\nthi', 'rd\nincomplete')).toEqual([
    'first',
    'second',
    'third',
  ]);
});

it('skips empty lines', () => {
  expect(decodeTexts('\n\nline\n\n')).toEqual(['line']);
});

it('accepts a line of 4,096 bytes', () => {
  expect(decodeTexts(`${'x'.repeat(4096)}\n`)).toEqual(['x'.repeat(4096)]);
});

it('drops a line of 4,097 bytes and resumes at the next', () => {
  expect(decodeTexts(`${'x'.repeat(4097)}\nnext\n`)).toEqual([OVERFLOW, 'next']);
});

it('gives the same output for any split of the bytes', () => {
  const property = fc.property(bytesArbitrary, fc.array(fc.nat()), (bytes, cuts) => {
    const offsets = [0, ...cuts.map((cut) => cut % (bytes.length + 1))].sort((a, b) => a - b);
    const packets = offsets.map((offset, index) => bytes.subarray(offset, offsets[index + 1]));
    expect(decodePackets(packets)).toEqual(decodePackets([bytes]));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('never throws, and decodes the line that follows any bytes', () => {
  const property = fc.property(bytesArbitrary, (bytes) => {
    expect(decodePackets([bytes, Buffer.from('\nnext\n')]).at(-1)).toBe('next');
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

it('holds any input in one buffer of 4,096 bytes', () => {
  const decode = jest.spyOn(TextDecoder.prototype, 'decode');
  const property = fc.property(bytesArbitrary, (bytes) => {
    decode.mockClear();
    decodePackets([bytes, Buffer.from('\nnext\n')]);
    const buffers = new Set(
      decode.mock.calls.map(([input]) => (ArrayBuffer.isView(input) ? input.buffer : input)),
    );
    expect([...buffers].map((buffer) => buffer?.byteLength)).toEqual([4096]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
  decode.mockRestore();
});
