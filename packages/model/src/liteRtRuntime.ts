// Runs a .tflite model on LiteRT.js, under Node or in a browser worker.
import type { ModelRuntime } from '@gapwise/shared/vision/detector';
import { loadAndCompile, Tensor, type TypedArray } from '@litertjs/core';

/** A `ModelRuntime` that also accepts the input of a float model. */
export interface LiteRtRuntime extends ModelRuntime {
  run(input: TypedArray): Promise<ArrayBuffer[]>;
}

/** The caller must have called `loadLiteRt`. */
export async function createLiteRtRuntime(
  modelBytes: Uint8Array
): Promise<LiteRtRuntime> {
  const model = await loadAndCompile(modelBytes, { accelerator: 'wasm' });
  const [{ shape }] = model.getInputDetails();
  return {
    async run(input) {
      const inputTensor = new Tensor(input, shape);
      const outputs = await model
        .run([inputTensor])
        .finally(() => inputTensor.delete());
      return outputs.map(output => {
        // toTypedArray copies the values out of WebAssembly memory.
        const { buffer } = output.toTypedArray();
        output.delete();
        return buffer as ArrayBuffer;
      });
    },
    dispose: () => model.delete(),
  };
}
