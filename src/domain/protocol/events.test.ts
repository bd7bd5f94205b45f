import * as fc from 'fast-check';

import { parseEvent } from './events';

it.each([
  { ev: 'shot', n: 12 },
  { ev: 'state', s: 'running' },
  { ev: 'sensor', v: 47 },
  { ev: 'battery', pct: 80 },
  { ev: 'error', code: 'NO_VALVE' },
  { ev: 'error', code: 'UNDEFINED_CODE' },
  { ev: 'info', firmware: '1.4.0', outputMethod: 'ir', sessionId: null, elapsedMs: 0 },
])('parses %j', (event) => {
  expect(parseEvent(JSON.stringify(event))).toEqual(event);
});

it('ignores unknown keys', () => {
  expect(parseEvent('{"ev":"shot","n":1,"iso":100}')).toEqual({ ev: 'shot', n: 1 });
});

it('accepts a line that ends with a carriage return', () => {
  expect(parseEvent('{"ev":"shot","n":1}\r')).toEqual({ ev: 'shot', n: 1 });
});

it('distinguishes an unknown event from a malformed one', () => {
  expect(parseEvent('{"ev":"temperature","c":4}')).toBe('unknown');
});

it.each([
  '{"ev":"shot"',
  'null',
  '[]',
  '{"n":1}',
  '{"ev":"shot"}',
  '{"ev":"shot","n":-1}',
  '{"ev":"shot","n":1.5}',
  '{"ev":"shot","n":1e999}',
  '{"ev":"state","s":"asleep"}',
  '{"ev":"sensor","v":101}',
  '{"ev":"battery","pct":"80"}',
])('rejects %s as malformed', (line) => {
  expect(parseEvent(line)).toBe('malformed');
});

it('never throws', () => {
  const property = fc.property(fc.oneof(fc.string(), fc.json()), (line) => {
    expect(() => parseEvent(line)).not.toThrow();
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});
