import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { z } from 'zod';

import { readCsv } from './csv';
import { decodeMedia } from './ffmpeg';

/** The luma plane of one decoded frame. */
export interface VideoFrame {
  bytes: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
  timeMs: number;
}

export interface LabelledInterval {
  label: string;
  startMs: number;
  endMs: number;
}

interface LabelledVideo {
  filePath: string;
  intervals: LabelledInterval[];
}

const streamSchema = z.object({ width: z.number(), height: z.number(), r_frame_rate: z.string() });

const labelRowSchema = z.object({
  file: z.string(),
  start_seconds: z.coerce.number(),
  end_seconds: z.coerce.number(),
  label: z.string(),
});

function probeVideo(filePath: string): { width: number; height: number; frameRateHz: number } {
  const options = ['-v', 'error', '-select_streams', 'v:0', '-show_streams', '-of', 'json'];
  const output = execFileSync('ffprobe', [...options, filePath], { encoding: 'utf8' });
  const stream = streamSchema.parse(JSON.parse(output).streams[0]);
  const [numerator, denominator] = stream.r_frame_rate.split('/');
  const frameRateHz = Number(numerator) / Number(denominator);
  return { width: stream.width, height: stream.height, frameRateHz };
}

/** Decodes a video at its own resolution, dropping frames to stay within `maxFrameRateHz`. */
export function decodeVideoFrames(filePath: string, maxFrameRateHz: number): VideoFrame[] {
  const { width, height, frameRateHz } = probeVideo(filePath);
  const outputRateHz = Math.min(frameRateHz, maxFrameRateHz);
  const filters = `fps=${outputRateHz},format=gray`;
  const bytes = decodeMedia(filePath, ['-vf', filters, '-f', 'rawvideo']);
  const bytesPerFrame = width * height;
  return Array.from({ length: bytes.length / bytesPerFrame }, (_, index) => ({
    bytes: bytes.subarray(index * bytesPerFrame, (index + 1) * bytesPerFrame),
    width,
    height,
    bytesPerRow: width,
    timeMs: (index * 1000) / outputRateHz,
  }));
}

/** Returns each video that `labels.csv` in `videoDirectory` names, with its intervals. */
export function readLabelledVideos(videoDirectory: string): LabelledVideo[] {
  const rows = readCsv(path.join(videoDirectory, 'labels.csv'), labelRowSchema);
  const fileNames = new Set(rows.map((row) => row.file));
  return [...fileNames].map((fileName) => ({
    filePath: path.join(videoDirectory, fileName),
    intervals: rows
      .filter((row) => row.file === fileName)
      .map((row) => ({
        label: row.label,
        startMs: row.start_seconds * 1000,
        endMs: row.end_seconds * 1000,
      })),
  }));
}
