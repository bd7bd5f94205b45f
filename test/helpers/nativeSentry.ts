/** A double of the RNSentry native module, below the real Sentry JavaScript. */
export const nativeSentry = {
  initNativeSdk: jest.fn(async (_options: unknown) => true),
  closeNativeSdk: jest.fn(async () => {}),
  captureEnvelope: jest.fn(async (_envelopeBase64: string) => true),
  setTag: jest.fn(),
  addBreadcrumb: jest.fn(),
  clearBreadcrumbs: jest.fn(),
  fetchNativeRelease: jest.fn(async () => ({
    id: 'com.example.cameratrigger',
    version: '1.0.0',
    build: '1',
  })),
  fetchNativeDeviceContexts: jest.fn(async () => ({
    user: { id: 'installation-id' },
    contexts: {
      device: { model: 'Pixel 8', name: 'Studio phone', timezone: 'Europe/Oslo' },
      os: { name: 'Android', version: '15' },
    },
    breadcrumbs: [{ category: 'http', data: { url: 'https://example.invalid/' } }],
  })),
};

export function getSentEnvelopes(): string[] {
  return nativeSentry.captureEnvelope.mock.calls.map(([envelopeBase64]) =>
    Buffer.from(envelopeBase64, 'base64').toString(),
  );
}

/** An envelope has three lines: its header, the item's header and the event. */
export function getSentEvents(): unknown[] {
  return getSentEnvelopes().map((envelope) => JSON.parse(envelope.split('\n')[2] ?? ''));
}
