export type LinkErrorCode =
  | 'bluetoothOff'
  | 'permissionDenied'
  | 'locationServicesOff'
  | 'scanFailed'
  | 'connectFailed'
  | 'cancelled'
  | 'disconnected'
  | 'writeFailed'
  | 'fireExpired'
  | 'notAnswering'
  | 'malformedLine'
  | 'oversizedLine';

/** `message` goes to crash reporting, so it must not contain a device ID or received text. */
export class LinkError extends Error {
  override readonly name = 'LinkError';
  readonly code: LinkErrorCode;

  constructor(code: LinkErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
