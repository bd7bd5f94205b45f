import { createNativeServices } from '@/native/createNativeServices';
import { registerApp } from '@/registerApp';

registerApp(createNativeServices());
