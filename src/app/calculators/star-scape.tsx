export { StarScapeScreen as default } from '@/screens/starScape/StarScapeScreen';
