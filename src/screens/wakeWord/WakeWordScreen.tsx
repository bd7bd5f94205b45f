import { useRouter } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { startListeningForPhrase } from '@/store/phone/enrollment';
import {
  type EnrollmentProblem,
  enrollmentReset,
  RECORDING_COUNT,
} from '@/store/phone/enrollmentSlice';
import { selectHasPhrase } from '@/store/phone/phoneSelectors';
import { Banner, type BannerProps } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ButtonRow } from '@/ui/ButtonRow';
import { Card } from '@/ui/Card';
import { Text } from '@/ui/Text';

import { RecordingProgress } from './RecordingProgress';
import { StackScreen } from '../common/StackScreen';
import { PermissionNotice } from '../phoneTrigger/PermissionNotice';
import { PhoneMeter } from '../phoneTrigger/PhoneMeter';

const PROBLEM_TEXTS: Record<EnrollmentProblem, BannerProps> = {
  tooShort: { title: 'That was too short', message: 'Use three or more syllables.' },
  tooLong: { title: 'That was too long', message: 'Keep it to about two seconds, then pause.' },
  nothingHeard: { title: 'Nothing was heard', message: 'Hold the phone closer and speak up.' },
  tooNoisy: { title: 'It’s too noisy here', message: 'Move to a quieter place.' },
  differentPhrase: {
    title: 'That didn’t sound like the same phrase',
    message: 'Say it as you did before, or start over.',
  },
  interrupted: {
    title: 'The recording was interrupted',
    message: 'Close other apps that use the microphone, and keep this one open.',
  },
};

function describeStep(acceptedCount: number, isListening: boolean): string {
  if (acceptedCount === RECORDING_COUNT) return 'Your phrase is saved';
  if (!isListening) return 'Tap Record, then speak';
  return acceptedCount === 0 ? 'Say your phrase' : 'Say it again';
}

function EnrollmentActions(): ReactElement {
  const dispatch = useAppDispatch();
  const router = useRouter();
  const { templates, isListening } = useAppSelector((state) => state.enrollment);
  return (
    <ButtonRow>
      {(isListening || templates.length > 0) && (
        <Button
          variant="secondary"
          label="Start over"
          onPress={() => dispatch(enrollmentReset())}
        />
      )}
      {templates.length === RECORDING_COUNT ? (
        <Button label="Done" onPress={() => router.back()} />
      ) : (
        <Button
          label={isListening ? 'Listening' : 'Record'}
          disabled={isListening}
          onPress={() => void dispatch(startListeningForPhrase())}
        />
      )}
    </ButtonRow>
  );
}

/** Records the phrase for the wake word mode. */
export function WakeWordScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { templates, isListening, problem } = useAppSelector((state) => state.enrollment);
  const keepsOldPhrase = useAppSelector(selectHasPhrase) && templates.length < RECORDING_COUNT;
  useEffect(() => () => void dispatch(enrollmentReset()), [dispatch]);
  return (
    <StackScreen title="Your phrase" footer={<EnrollmentActions />}>
      <PermissionNotice names={['microphone']} />
      {problem && <Banner {...PROBLEM_TEXTS[problem]} />}
      <Card>
        <RecordingProgress acceptedCount={templates.length} />
        <Text variant="title" isCentered>
          {describeStep(templates.length, isListening)}
        </Text>
        {isListening && <PhoneMeter label="Sound level" />}
      </Card>
      <Text>
        Find a quiet place, and choose a phrase of three or more syllables in any language, such as
        “take a picture”. Say it three times, and wait for the check mark after each.
      </Text>
      <Text variant="caption" color="textMuted">
        The app listens for this phrase in your own voice. It keeps a pattern of the sound on this
        phone, and stores no audio.
        {keepsOldPhrase && ' Your current phrase stays until the new one is complete.'}
      </Text>
    </StackScreen>
  );
}
