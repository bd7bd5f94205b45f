export { DepthOfFieldScreen as default } from '@/screens/depthOfField/DepthOfFieldScreen';
