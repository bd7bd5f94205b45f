import type { LucideIcon } from 'lucide-react-native';
import Aperture from 'lucide-react-native/icons/aperture';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Cable from 'lucide-react-native/icons/cable';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Combine from 'lucide-react-native/icons/combine';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Droplets from 'lucide-react-native/icons/droplets';
import FaceSlightlySmiling from 'lucide-react-native/icons/face-slightly-smiling';
import Layers from 'lucide-react-native/icons/layers';
import Mic from 'lucide-react-native/icons/mic';
import Orbit from 'lucide-react-native/icons/orbit';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Route from 'lucide-react-native/icons/route';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Speech from 'lucide-react-native/icons/speech';
import Sun from 'lucide-react-native/icons/sun';
import Timer from 'lucide-react-native/icons/timer';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Video from 'lucide-react-native/icons/video';
import Zap from 'lucide-react-native/icons/zap';

import { isReleaseMode, type Mode, type ReleaseMode } from '@/domain/modes/modes';

const MODE_ICONS: Record<Exclude<Mode, ReleaseMode>, LucideIcon> = {
  timelapse: Timer,
  hdr: Layers,
  startrail: Orbit,
  video: Video,
  dailyTimer: CalendarClock,
  laser: Crosshair,
  sound: AudioLines,
  light: Sun,
  lightning: Zap,
  pir: PawPrint,
  droplet: Droplets,
  aux: Cable,
  fusion: Combine,
  phoneSound: Mic,
  phoneShake: Vibrate,
  phoneMotion: ScanEye,
  phoneDistance: Route,
  phoneWakeWord: Speech,
  phoneSmile: FaceSlightlySmiling,
};

export function getModeIcon(mode: Mode): LucideIcon {
  return isReleaseMode(mode) ? Aperture : MODE_ICONS[mode];
}
