import { listPlanStats } from './planStats';
import { createConfig, type Mode } from '../modes/modes';
import { DEFAULT_SETTINGS, type Settings } from '../settings';

const NOON_MS = new Date(2027, 0, 8, 12).getTime();

function getStatsByLabel(mode: Mode, params: object, settings: Partial<Settings> = {}) {
  const stats = listPlanStats(
    createConfig(mode, params),
    { ...DEFAULT_SETTINGS, ...settings },
    NOON_MS,
  );
  return Object.fromEntries(stats.map(({ label, value }) => [label, value]));
}

it('gives the end time, card space and clip length of a timelapse', () => {
  expect(getStatsByLabel('timelapse', { startDelayS: 2, intervalS: 5, shots: 720 })).toEqual({
    Total: '59:57',
    'Ends at': '12:59',
    'Card space': '21.6 GB',
    'Clip at 24 fps': '30 s',
  });
});

it.each([
  [25, '28.8 s'],
  [30, '24 s'],
] as const)('plays 720 shots at %i fps in %s', (clipFps, expectedLength) => {
  const stats = getStatsByLabel('timelapse', { shots: 720 }, { clipFps });

  expect(stats[`Clip at ${clipFps} fps`]).toBe(expectedLength);
});

it("takes card space from the profile's file size", () => {
  const cameraProfile = { ...DEFAULT_SETTINGS.cameraProfile, fileSizeMb: 45 };

  expect(getStatsByLabel('hdr', { frames: 5 }, { cameraProfile })['Card space']).toBe('225 MB');
});

it('gives the daily figures of a timer from 22:00 to 07:30, every 600 s', () => {
  expect(
    getStatsByLabel('dailyTimer', { startTime: '22:00', endTime: '07:30', intervalS: 600 }),
  ).toEqual({
    'Shots a day': '57',
    'Next shot': '22:00',
    'Card space a day': '1.7 GB',
    'Clip a day': '2.4 s',
  });
});

it('gives the length of a daily video instead of photo figures', () => {
  expect(getStatsByLabel('dailyTimer', { kind: 'video', endTime: '08:20' })).toEqual({
    'Video a day': '20:00',
    'Next shot': '9 Jan 08:00',
  });
});

it.each([
  [1, '15°'],
  [6, '90.3°'],
  [30, '360°'],
])('gives %i one-hour frames a trail arc of %s', (frames, expectedArc) => {
  expect(getStatsByLabel('startrail', { exposureS: 3600, frames })['Trail arc']).toBe(expectedArc);
});

it('counts the shorter last segment of a video', () => {
  expect(getStatsByLabel('video', { totalMin: 60, segmentMin: 29 }).Segments).toBe('3');
});
