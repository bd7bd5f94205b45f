const MAX_LINE_BYTES = 4096;
const NEWLINE = 0x0a;

export interface LineListener {
  onLine: (line: string) => void;
  /** Called once for each line over MAX_LINE_BYTES, which is dropped up to its newline. */
  onOverflow: () => void;
}

/**
 * Returns a function that reassembles packets into lines, in one buffer of a fixed size.
 * Only complete lines are decoded, so a UTF-8 sequence may span packets.
 */
export function createLineDecoder({
  onLine,
  onOverflow,
}: LineListener): (packet: Uint8Array) => void {
  const textDecoder = new TextDecoder();
  const buffer = new Uint8Array(MAX_LINE_BYTES);
  let byteCount = 0;

  return (packet) => {
    for (let index = 0; index < packet.length; index++) {
      const byte = packet[index] ?? 0;
      if (byte === NEWLINE) {
        const lineLength = byteCount;
        byteCount = 0;
        if (lineLength > 0 && lineLength <= MAX_LINE_BYTES) {
          onLine(textDecoder.decode(buffer.subarray(0, lineLength)));
        }
        continue;
      }
      if (byteCount < MAX_LINE_BYTES) buffer[byteCount] = byte;
      if (byteCount === MAX_LINE_BYTES) onOverflow();
      byteCount++;
    }
  };
}
