import type { IrBrand, OutputMethod } from '../device';
import type { OutputTarget } from '../modes/defineMode';
import type { ModeConfig } from '../modes/modes';
import { getWallClockMs } from '../time';

export interface ConfigureCommand {
  op: 'configure';
  sessionId: string;
  outputMethod: OutputMethod;
  irBrand: IrBrand;
  outputTarget: OutputTarget;
  /** The phone's wall clock without a zone: "2027-01-08T19:30:00". */
  localTime: string;
}

export type Command =
  | { op: 'start'; mode: ModeConfig['mode']; params: ModeConfig['params'] }
  | { op: 'stop' }
  | { op: 'fire' }
  | { op: 'status' }
  | ConfigureCommand;

export function encodeCommand(command: Command): Uint8Array {
  return new TextEncoder().encode(`${JSON.stringify(command)}\n`);
}

export function formatLocalTime(timeMs: number): string {
  return new Date(getWallClockMs(timeMs)).toISOString().slice(0, 19);
}
