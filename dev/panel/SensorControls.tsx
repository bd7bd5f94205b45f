import { type ReactElement, useRef } from 'react';

import { Section } from '@/ui/Section';

import type { FakeServices } from '../createFakeServices';
import { ActionChips } from './ActionChips';
import { synthesizePhrase } from '../signals/syntheticPhrase';

/** Feeds synthetic samples to the real detectors. */
export function SensorControls({ services }: { services: FakeServices }): ReactElement {
  const { microphone, accelerometer, location, phoneCamera, photoLibrary } = services;
  const spokenCount = useRef(0);

  function speakPhrase(phraseIndex: number): void {
    microphone.playSamples(synthesizePhrase(phraseIndex, spokenCount.current++));
  }

  return (
    <Section title="Phone sensor events">
      <ActionChips
        actions={{
          Clap: () => microphone.playClap(),
          'Say the phrase': () => speakPhrase(0),
          'Say something else': () => speakPhrase(1),
          Knock: () => accelerometer.playKnock(),
          'Shake the phone': () => accelerometer.playShake(),
          'Move the subject': () => phoneCamera.moveSubject(),
          'One face': () => phoneCamera.setFaces(1, 0),
          'One smile': () => phoneCamera.setFaces(1, 1),
          'Three faces': () => phoneCamera.setFaces(3, 0),
          'Three smiles': () => phoneCamera.setFaces(3, 3),
          Drive: () => location.setSpeedMps(15),
          'Stand still': () => location.setSpeedMps(0),
          'Weak GPS': () => location.setAccuracyM(80),
          'Good GPS': () => location.setAccuracyM(5),
          'Begin a call': () => microphone.setInterrupted(true),
          'End the call': () => microphone.setInterrupted(false),
          'Fill the photo library': () => photoLibrary.setSaveFailing(true),
          'Free the photo library': () => photoLibrary.setSaveFailing(false),
        }}
      />
    </Section>
  );
}
