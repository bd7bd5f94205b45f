import type { ReactElement } from 'react';

import { useAppSelector } from '@/store/hooks';
import type { ShotProblem } from '@/store/phone/phoneSlice';
import { Banner, type BannerProps } from '@/ui/Banner';

const PROBLEM_TEXTS: Record<ShotProblem, BannerProps> = {
  fireUnconfirmed: {
    title: 'The trigger didn’t confirm the last shot',
    message: 'It was not counted. Keep the phone closer to the trigger.',
  },
  captureFailed: {
    title: 'The last photo couldn’t be taken',
    message: 'Free some space on the phone, and close other apps that use the camera.',
  },
};

export function ShotProblemBanner(): ReactElement | null {
  const problem = useAppSelector((state) => state.phone.shotProblem);
  return problem && <Banner tone="danger" {...PROBLEM_TEXTS[problem]} />;
}
