import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement } from 'react';

import { type PhoneConfig, usesCamera } from '@/domain/modes/phoneConfig';
import { SENSITIVITY_FIELD } from '@/domain/modes/phoneModes';
import type { Session } from '@/domain/sessions/session';
import { useAppDispatch } from '@/store/hooks';
import { adjustPhoneSession, failPhoneSession } from '@/store/phone/phoneSession';
import { resumeRequested } from '@/store/phone/phoneSlice';
import { Banner } from '@/ui/Banner';
import { RowCard } from '@/ui/Card';
import { SliderRow } from '@/ui/SliderRow';

import { CameraView } from './CameraView';
import { SensorStatus } from './SensorStatus';
import { ShotProblemBanner } from './ShotProblemBanner';

/** Leaves room for the meter under the preview on a small phone. */
const PREVIEW_HEIGHT_SHARE = 0.44;

export function ActivePhoneSession({
  session,
  config,
}: {
  session: Session;
  config: PhoneConfig;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { params } = config;
  return (
    <>
      {session.state === 'paused' && (
        <Banner
          icon={Pause}
          title="Interrupted"
          message="A call or another app took over. Nothing fires until it resumes."
          action={{ label: 'Resume', onPress: () => dispatch(resumeRequested()) }}
        />
      )}
      <ShotProblemBanner />
      {usesCamera(config) && (
        <CameraView
          framing={params}
          heightShare={PREVIEW_HEIGHT_SHARE}
          onFramingChange={(framing) => dispatch(adjustPhoneSession(framing))}
          onError={(error) => dispatch(failPhoneSession(session.id, error))}
        />
      )}
      <SensorStatus session={session} config={config} />
      {'sensitivity' in params && (
        <RowCard>
          <SliderRow
            label={SENSITIVITY_FIELD.label}
            min={SENSITIVITY_FIELD.min}
            max={SENSITIVITY_FIELD.max}
            value={params.sensitivity}
            onChange={(sensitivity) => dispatch(adjustPhoneSession({ sensitivity }))}
          />
        </RowCard>
      )}
    </>
  );
}
