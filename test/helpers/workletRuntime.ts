import { runInNewContext } from 'node:vm';
import { z } from 'zod';

/** What the worklets Babel plugin attaches to a function with the 'worklet' directive. */
const workletSchema = z.object({
  __closure: z.unknown().optional(),
  __initData: z.object({ code: z.string() }),
});

function copyValue(value: unknown): unknown {
  if (jest.isMockFunction(value)) return value;
  if (typeof value === 'function') return copyToWorkletRuntime(value);
  if (Array.isArray(value)) return value.map(copyValue);
  if (typeof value !== 'object' || value === null) return value;
  return Object.fromEntries(Object.entries(value).map(([key, entry]) => [key, copyValue(entry)]));
}

/**
 * Rebuilds a worklet as a phone does: from its source text and a copy of its captured values, with
 * no access to its module. Jest mocks stand for native functions and stay callable. Any other
 * function without the directive throws, and can only be scheduled through its `remoteFunction`.
 */
export function copyToWorkletRuntime(source: object): (...args: unknown[]) => unknown {
  const worklet = workletSchema.safeParse({ ...source });
  if (!worklet.success) {
    const rejectCall = () => {
      throw new Error('a worklet called a function that has no worklet directive');
    };
    return Object.assign(rejectCall, { remoteFunction: source });
  }
  const compiledFunction = runInNewContext(`(${worklet.data.__initData.code})`, { performance });
  return compiledFunction.bind({ __closure: copyValue(worklet.data.__closure) });
}
