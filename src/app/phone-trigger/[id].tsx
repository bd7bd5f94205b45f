export { PhoneTriggerScreen as default } from '@/screens/phoneTrigger/PhoneTriggerScreen';
