// Copies the two MediaPipe models (Apache-2.0) out of Google's npm packages into assets/models.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'models');

const MODELS = [
  {
    fileName: 'face_detection.tflite',
    sourceModule: '@mediapipe/face_detection/face_detection_full_range.tflite',
    expectedSha256: '99bf9494d84f50acc6617d89873f71bf6635a841ea699c17cb3377f9507cfec3',
  },
  {
    fileName: 'face_landmarks.tflite',
    sourceModule: '@mediapipe/face_mesh/face_mesh_solution_packed_assets.data',
    // The byte range of face_landmark.tflite, from face_mesh_solution_packed_assets_loader.js.
    startOffset: 2495952,
    endOffset: 3737848,
    expectedSha256: 'c603fa6149219a3e9487dc9abd7a0c24474c77263273d24868378cdf40aa26d1',
  },
];

function extractModel({ fileName, sourceModule, startOffset, endOffset, expectedSha256 }) {
  const bytes = fs.readFileSync(require.resolve(sourceModule)).subarray(startOffset, endOffset);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  if (sha256 !== expectedSha256) {
    throw new Error(`model in ${sourceModule} has sha256=${sha256}, expected ${expectedSha256}`);
  }
  fs.writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), bytes);
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
MODELS.forEach(extractModel);
