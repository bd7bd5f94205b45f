import { execFileSync } from 'node:child_process';

import {
  AUDIO_BUFFER_FRAME_COUNT,
  AUDIO_SAMPLE_RATE_HZ,
  type AudioSamples,
} from '@/domain/detectors/samples';

/** Decodes `filePath` with ffmpeg and returns the bytes that `outputOptions` describe. */
export function decodeMedia(filePath: string, outputOptions: string[]): Uint8Array {
  const options = ['-v', 'error', '-i', filePath, ...outputOptions, '-'];
  return new Uint8Array(execFileSync('ffmpeg', options, { maxBuffer: Infinity }));
}

/** Decodes an audio file into buffers of the rate and size that the microphone delivers. */
export function decodeAudioBuffers(filePath: string): AudioSamples[] {
  const bytes = decodeMedia(filePath, [
    '-ac',
    '1',
    '-ar',
    `${AUDIO_SAMPLE_RATE_HZ}`,
    '-f',
    'f32le',
  ]);
  const samples = new Float32Array(bytes.buffer);
  const bufferCount = Math.ceil(samples.length / AUDIO_BUFFER_FRAME_COUNT);
  return Array.from({ length: bufferCount }, (_, index) =>
    samples.subarray(index * AUDIO_BUFFER_FRAME_COUNT, (index + 1) * AUDIO_BUFFER_FRAME_COUNT),
  );
}
