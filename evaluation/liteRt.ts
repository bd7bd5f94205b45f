import { loadAndCompile, loadLiteRt, Tensor } from '@litertjs/core';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { compileFunction } from 'node:vm';

/** Runs a model with one input tensor and returns its output tensors. */
export type RunModel = (input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

/** Evaluates LiteRT's Emscripten script, which supports Node but is not loadable as a module. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const runScript = compileFunction(source, ['require', '__dirname']);
  Object.assign(globalThis, { ModuleFactory: runScript(require, path.dirname(scriptPath)) });
}

/** Starts LiteRT's WebAssembly runtime. Its loader expects the globals of a web worker. */
export async function startLiteRt(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  await loadLiteRt(require.resolve('@litertjs/core/wasm/litert_wasm_internal.js'));
}

/** Loads `fileName` from assets/models. Call `startLiteRt` first. */
export async function loadModel(fileName: string): Promise<RunModel> {
  const bytes = readFileSync(path.join(__dirname, '..', 'assets', 'models', fileName));
  const model = await loadAndCompile(bytes, { accelerator: 'wasm' });
  const inputShape = model.getInputDetails()[0]?.shape;
  return async (input) => {
    const inputTensor = new Tensor(input, inputShape);
    const outputTensors = await model.run([inputTensor]);
    const outputs = outputTensors.map((tensor) => new Float32Array(tensor.toTypedArray()));
    [inputTensor, ...outputTensors].forEach((tensor) => tensor.delete());
    return outputs;
  };
}
