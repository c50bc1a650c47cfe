// Runs in the worker: loads the app's model files with LiteRT.js.
import { loadLiteRt } from '@litertjs/core';
import { expose, proxy } from 'comlink';
import { createLiteRtRuntime } from '@gapwise/model/liteRtRuntime';
import type { Orientation } from '@gapwise/shared/types';
import { createDetector } from '@gapwise/shared/vision/detector';
import landscapeUrl from '../src/assets/models/detector_landscape.tflite?url';
import portraitUrl from '../src/assets/models/detector_portrait.tflite?url';

const MODEL_URLS = { landscape: landscapeUrl, portrait: portraitUrl };

const liteRtLoaded = loadLiteRt('/');

async function loadDetector(orientation: Orientation) {
  const response = await fetch(MODEL_URLS[orientation]);
  const modelBytes = new Uint8Array(await response.arrayBuffer());
  await liteRtLoaded;
  const runtime = await createLiteRtRuntime(modelBytes);
  return proxy(createDetector(runtime, orientation));
}

const detectorHost = { loadDetector };
export type DetectorHost = typeof detectorHost;

export function exposeDetectorHost(port: MessagePort): void {
  expose(detectorHost, port);
}
