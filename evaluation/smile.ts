import path from 'node:path';

import { DEFAULT_SENSITIVITY } from '@/domain/detectors/detector';
import type { CameraImage } from '@/domain/detectors/smile/cameraImage';
import { cropDetectionInput, decodeFaceRegions } from '@/domain/detectors/smile/faceDetectionModel';
import { FACE_FRAME_INTERVAL_MS, type FaceFrame } from '@/domain/detectors/smile/faceFrame';
import { cropLandmarkInput, measureFace } from '@/domain/detectors/smile/faceLandmarkModel';
import { createSmileDetector } from '@/domain/detectors/smile/smileDetector';

import { loadModel, type RunModel, startLiteRt } from './liteRt';
import { applyRearmTime, listRecordings } from './recordings';
import { decodeVideoFrames, type LabelledInterval, readLabelledVideos } from './video';

const NEUTRAL_DURATION_MS = 3000;
const SMILING_DURATION_MS = 2000;
/** A detection within this time of a video's label belongs to that label. */
const LABEL_MARGIN_MS = 1000;

interface FaceModels {
  runDetection: RunModel;
  runLandmarks: RunModel;
}

interface SmileResult {
  positiveCount: number;
  truePositiveCount: number;
  falsePositiveCount: number;
}

/** Returns the faces in each frame of a video. A photo is a video with one frame. */
async function measureFile(
  models: FaceModels,
  filePath: string,
  maxFrameRateHz: number,
): Promise<FaceFrame[]> {
  const frames: FaceFrame[] = [];
  for (const { timeMs, ...plane } of decodeVideoFrames(filePath, maxFrameRateHz)) {
    const image: CameraImage = {
      ...plane,
      rotationDegrees: 0,
      isMirrored: false,
    };
    const frame: FaceFrame = { timeMs, faces: [] };
    const detectionOutputs = await models.runDetection(cropDetectionInput(image));
    for (const region of decodeFaceRegions(image, detectionOutputs)) {
      const landmarkOutputs = await models.runLandmarks(cropLandmarkInput(image, region));
      const face = measureFace(image, region, landmarkOutputs);
      if (face) frame.faces.push(face);
    }
    frames.push(frame);
  }
  return frames;
}

async function measurePhoto(
  models: FaceModels,
  filePath: string,
  startMs: number,
  durationMs: number,
): Promise<FaceFrame[]> {
  const faces = (await measureFile(models, filePath, Infinity)).flatMap((frame) => frame.faces);
  return Array.from({ length: durationMs / FACE_FRAME_INTERVAL_MS }, (_, index) => ({
    timeMs: startMs + index * FACE_FRAME_INTERVAL_MS,
    faces,
  }));
}

function findDetectionTimesMs(frames: FaceFrame[]): number[] {
  const detector = createSmileDetector({ sensitivity: DEFAULT_SENSITIVITY, faceCount: 1 });
  const detectedFrames = frames.filter((frame) => detector.processSample(frame));
  return applyRearmTime(detectedFrames.map((frame) => frame.timeMs));
}

async function evaluatePhotoPair(
  models: FaceModels,
  neutralPath: string,
  smilingPath: string,
): Promise<SmileResult> {
  const timesMs = findDetectionTimesMs([
    ...(await measurePhoto(models, neutralPath, 0, NEUTRAL_DURATION_MS)),
    ...(await measurePhoto(models, smilingPath, NEUTRAL_DURATION_MS, SMILING_DURATION_MS)),
  ]);
  return {
    positiveCount: 1,
    truePositiveCount: timesMs.some((timeMs) => timeMs >= NEUTRAL_DURATION_MS) ? 1 : 0,
    falsePositiveCount: timesMs.filter((timeMs) => timeMs < NEUTRAL_DURATION_MS).length,
  };
}

function isNearInterval(timeMs: number, { startMs, endMs }: LabelledInterval): boolean {
  return timeMs >= startMs - LABEL_MARGIN_MS && timeMs <= endMs + LABEL_MARGIN_MS;
}

async function evaluateVideo(
  models: FaceModels,
  filePath: string,
  smiles: LabelledInterval[],
): Promise<SmileResult> {
  const frames = await measureFile(models, filePath, 1000 / FACE_FRAME_INTERVAL_MS);
  const timesMs = findDetectionTimesMs(frames);
  const hits = smiles.filter((smile) => timesMs.some((timeMs) => isNearInterval(timeMs, smile)));
  const falseTimesMs = timesMs.filter(
    (timeMs) => !smiles.some((smile) => isNearInterval(timeMs, smile)),
  );
  return {
    positiveCount: smiles.length,
    truePositiveCount: hits.length,
    falsePositiveCount: falseTimesMs.length,
  };
}

export async function evaluateSmile(dataDirectory: string): Promise<SmileResult> {
  await startLiteRt();
  const models = {
    runDetection: await loadModel('face_detection.tflite'),
    runLandmarks: await loadModel('face_landmarks.tflite'),
  };
  const results: SmileResult[] = [];
  for (const neutralPath of listRecordings(dataDirectory, 'neutral/*')) {
    const smilingPath = path.join(dataDirectory, 'smiling', path.basename(neutralPath));
    results.push(await evaluatePhotoPair(models, neutralPath, smilingPath));
  }
  // A video without a smile has no row in labels.csv, and still counts for false positives.
  const labelledVideos = readLabelledVideos(path.join(dataDirectory, 'video'));
  for (const filePath of listRecordings(dataDirectory, 'video/!(*.csv)')) {
    const intervals = labelledVideos.find((video) => video.filePath === filePath)?.intervals ?? [];
    const smiles = intervals.filter(({ label }) => label === 'smile');
    results.push(await evaluateVideo(models, filePath, smiles));
  }
  const sumCounts = (key: keyof SmileResult): number =>
    results.reduce((sum, result) => sum + result[key], 0);
  return {
    positiveCount: sumCounts('positiveCount'),
    truePositiveCount: sumCounts('truePositiveCount'),
    falsePositiveCount: sumCounts('falsePositiveCount'),
  };
}
