import { isLongSession } from './sessionTiming';
import { createConfig } from '../modes/modes';

it.each([
  ['just under five minutes', false, createConfig('bulb', { exposureS: 299 })],
  ['five minutes', true, createConfig('bulb', { exposureS: 300 })],
  ['no planned end', true, createConfig('dailyTimer')],
])('a session of %s has isLongSession=%s', (_, isLong, config) => {
  expect(isLongSession(config)).toBe(isLong);
});
