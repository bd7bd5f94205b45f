import { NativeModules } from 'react-native';

// react-native-ble-plx reads this once, on import. `installBlePlxDouble` adds the methods.
NativeModules.BlePlx = {};
