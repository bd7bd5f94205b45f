import { calculateLowPassWeight } from '../lowPassWeight';
import type { Face, FaceFrame, FacePosition } from './faceFrame';
import { createSmileClassifier, type Expression, type SmileClassifier } from './smileClassifier';

/** A face that is absent for longer may be someone else when it returns. */
const TRACK_TIMEOUT_MS = 1500;
/** Landmarks jitter from frame to frame. */
const SMOOTHING_TIME_CONSTANT_MS = 125;

interface Track {
  face: Face;
  timeMs: number;
  classifyFace: SmileClassifier;
}

interface FaceTracker {
  /** Returns the expression of each face in `frame`. */
  classifyFaces(frame: FaceFrame): Expression[];
}

function calculateCenterDistance(first: FacePosition, second: FacePosition): number {
  return Math.hypot(first.centerX - second.centerX, first.centerY - second.centerY);
}

function findNearestTrack(tracks: Track[], face: Face): Track | undefined {
  const getDistance = (track: Track): number => calculateCenterDistance(track.face, face);
  return tracks
    .filter((track) => getDistance(track) < face.size / 2)
    .sort((a, b) => getDistance(a) - getDistance(b))[0];
}

function advanceTrack(track: Track, face: Face, timeMs: number): Track {
  const weight = calculateLowPassWeight(timeMs - track.timeMs, SMOOTHING_TIME_CONSTANT_MS);
  const mouthWidth = track.face.mouthWidth + weight * (face.mouthWidth - track.face.mouthWidth);
  const cornerLift = track.face.cornerLift + weight * (face.cornerLift - track.face.cornerLift);
  return { ...track, face: { ...face, mouthWidth, cornerLift }, timeMs };
}

/** Follows each person by position from frame to frame, so that each has their own classifier. */
export function createFaceTracker(sensitivity: number): FaceTracker {
  let tracks: Track[] = [];

  return {
    classifyFaces({ faces, timeMs }) {
      let unmatchedTracks = tracks.filter((track) => timeMs - track.timeMs <= TRACK_TIMEOUT_MS);
      const visibleTracks = faces.map((face) => {
        const nearestTrack = findNearestTrack(unmatchedTracks, face);
        unmatchedTracks = unmatchedTracks.filter((track) => track !== nearestTrack);
        return nearestTrack
          ? advanceTrack(nearestTrack, face, timeMs)
          : { face, timeMs, classifyFace: createSmileClassifier(sensitivity) };
      });
      tracks = [...visibleTracks, ...unmatchedTracks];
      return visibleTracks.map((track) => track.classifyFace(track.face, timeMs));
    },
  };
}
