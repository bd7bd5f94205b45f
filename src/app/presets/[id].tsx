export { EditPresetScreen as default } from '@/screens/presets/EditPresetScreen';
