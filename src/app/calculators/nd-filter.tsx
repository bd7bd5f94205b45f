export { NdFilterScreen as default } from '@/screens/ndFilter/NdFilterScreen';
