import { readFileSync } from 'node:fs';

import { convertToCartesian } from '@/domain/detectors/cartesianPosition';
import { createDistanceDetector, type PositionFix } from '@/domain/detectors/distanceDetector';
import { calculateDistance } from '@/domain/detectors/vector3';

import { listRecordings } from './recordings';

const DISTANCE_M = 100;
const ASSUMED_ACCURACY_M = 5;
/** Times a track point that has no timestamp. */
const ASSUMED_SPEED_MPS = 1.4;

const TRACK_POINT_PATTERN = /<trkpt\b[^>]*?(?:\/>|>.*?<\/trkpt>)/gs;

function readAttribute(element: string, name: string): number {
  return Number(new RegExp(`\\b${name}=["']([^"']+)`).exec(element)?.[1]);
}

function readTrack(filePath: string): { fixes: PositionFix[]; lengthM: number } {
  const fixes: PositionFix[] = [];
  let lengthM = 0;
  for (const [element] of readFileSync(filePath, 'utf8').matchAll(TRACK_POINT_PATTERN)) {
    const coordinates = { lat: readAttribute(element, 'lat'), lon: readAttribute(element, 'lon') };
    const previous = fixes.at(-1) ?? { ...coordinates, timeMs: 0 };
    const segmentM = calculateDistance(
      convertToCartesian(previous),
      convertToCartesian(coordinates),
    );
    const timestamp = /<time>(.*?)<\/time>/.exec(element)?.[1];
    const timeMs = timestamp
      ? Date.parse(timestamp)
      : previous.timeMs + (1000 * segmentM) / ASSUMED_SPEED_MPS;
    fixes.push({ ...coordinates, accuracyM: ASSUMED_ACCURACY_M, speedMps: null, timeMs });
    lengthM += segmentM;
  }
  return { fixes, lengthM };
}

export function evaluateDistance(dataDirectory: string): Record<string, number> {
  let detectionCount = 0;
  let travelledM = 0;
  let trackLengthM = 0;
  for (const { fixes, lengthM } of listRecordings(dataDirectory, '*.gpx').map(readTrack)) {
    const detector = createDistanceDetector(DISTANCE_M);
    detectionCount += fixes.filter((fix) => detector.processSample(fix)).length;
    travelledM += detector.getTravelledM();
    trackLengthM += lengthM;
  }
  return {
    detectionCount,
    travelledM: Math.round(travelledM),
    trackLengthM: Math.round(trackLengthM),
  };
}
