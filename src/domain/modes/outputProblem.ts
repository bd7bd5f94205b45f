import type { Device } from '../device';
import type { OutputTarget } from './defineMode';

/** Returns a message for the user if `device` cannot fire `outputTarget`. */
export function findOutputProblem(
  device: Device | undefined,
  outputTarget: OutputTarget,
): string | undefined {
  if (device === undefined || outputTarget === 'shutter' || device.outputMethod === 'cable')
    return undefined;
  return device.outputMethod === 'ir'
    ? 'A flash needs the cable. Choose Cable, or fire the shutter.'
    : 'This trigger can’t be switched to a flash. Choose Shutter.';
}
