export { CameraProfileScreen as default } from '@/screens/settings/CameraProfileScreen';
