import { createLineDecoder } from '@/domain/protocol/lineDecoder';
import type { Simulator } from '@dev/simulator/simulator';

/** For each text, the next event whose line contains it does not reach the phone. */
type DropEvents = (...texts: string[]) => void;

/** Lets a test lose single events. Call it before the phone connects. */
export function installEventLoss(simulator: Simulator): DropEvents {
  const pendingTexts: string[] = [];
  const { connect } = simulator;
  simulator.connect = (listener) => {
    function onLine(line: string): void {
      const index = pendingTexts.findIndex((text) => line.includes(text));
      if (index === -1) listener.onPacket(new TextEncoder().encode(`${line}\n`));
      else pendingTexts.splice(index, 1);
    }
    return connect({ ...listener, onPacket: createLineDecoder({ onLine, onOverflow: () => {} }) });
  };
  return (...texts) => pendingTexts.push(...texts);
}
