import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { CameraPreviewProps } from '@/services/phoneCamera';

import { type CameraScene, FACE_CENTER_Y, getFaceCenterX, SUBJECT } from './fakeCameraScene';

/** The side of the view box. The paths below use its units. */
const SIZE = 100;
const LINE_COLOR = '#2A211C';
const SKIN_COLORS = ['#E0AC82', '#A9714B', '#F2CDB0'];
const SHIRT_COLORS = ['#33475B', '#B5654A', '#E8DFCB', '#4F6D5A'];

function Person({ index, isSmiling }: { index: number; isSmiling: boolean }): ReactElement {
  return (
    <G transform={`translate(${getFaceCenterX(index) * SIZE} ${FACE_CENTER_Y * SIZE})`}>
      <Rect
        x={-6.6}
        y={6.6}
        width={13.2}
        height={50}
        rx={6}
        fill={SHIRT_COLORS[index % SHIRT_COLORS.length]}
      />
      <Circle r={6} fill={SKIN_COLORS[index % SKIN_COLORS.length]} />
      <Circle cx={-2.1} cy={-1.1} r={0.6} fill={LINE_COLOR} />
      <Circle cx={2.1} cy={-1.1} r={0.6} fill={LINE_COLOR} />
      <Path
        d={isSmiling ? 'M-2.8 1.7Q0 4.8 2.8 1.7' : 'M-1.7 2.5H1.7'}
        fill="none"
        stroke={LINE_COLOR}
        strokeWidth={0.6}
        strokeLinecap="round"
      />
    </G>
  );
}

function Balloon({ centerX }: { centerX: number }): ReactElement {
  return (
    <G transform={`translate(${centerX * SIZE} ${SUBJECT.centerY * SIZE})`}>
      <Path d="M-5 7L-1.5 12M5 7L1.5 12" stroke={LINE_COLOR} strokeWidth={0.3} />
      <Circle r={SUBJECT.radius * SIZE} fill="#C8553D" />
      <Path d="M0 -9Q7 0 0 9Q-7 0 0 -9" fill="#F6E7CB" />
      <Rect x={-1.8} y={12} width={3.6} height={2.6} rx={0.6} fill="#6B4A32" />
    </G>
  );
}

interface FakeCameraViewProps extends Pick<CameraPreviewProps, 'facing' | 'zoom'> {
  scene: CameraScene;
}

/** Draws `scene` over its parent view, mirrored for the front camera. */
export function FakeCameraView({ scene, facing, zoom }: FakeCameraViewProps): ReactElement {
  const scaleY = Math.max(1, zoom);
  const scaleX = facing === 'front' ? -scaleY : scaleY;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${SIZE} ${SIZE}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <G transform={`translate(50 50) scale(${scaleX} ${scaleY}) translate(-50 -50)`}>
        <Rect width={SIZE} height={SIZE} fill="#BFD9E8" />
        <Path d="M0 66L22 46L44 62L68 42L100 68V100H0Z" fill="#8FAEC0" />
        <Path d="M0 74Q45 60 100 76V100H0Z" fill="#6F9A7B" />
        <Balloon centerX={scene.subjectCenterX} />
        {Array.from({ length: scene.visibleFaceCount }, (_, index) => (
          <Person key={index} index={index} isSmiling={index < scene.smilingFaceCount} />
        ))}
      </G>
      <Rect
        width={SIZE}
        height={SIZE}
        fill={scene.brightness < 1 ? 'black' : 'white'}
        opacity={1 - Math.min(scene.brightness, 1 / scene.brightness)}
      />
    </Svg>
  );
}
