import { openDetectionPipeline } from '../../src/helpers/detectionPipeline';
import { createMemoryStorage } from '../support/memoryStorage';
import { createTestDevice } from '../support/testDevice';

/** Returns the orientation of each model load, with no time between frames. */
async function recordModelLoads(frameAspects, script = {}) {
  const { services } = createTestDevice(createMemoryStorage(), script);
  const loadSpy = jest.spyOn(services, 'loadDetector');
  const pipeline = await openDetectionPipeline(services, 'landscape');
  for (const aspect of frameAspects) {
    await pipeline.detect({ camera: { aspect } });
  }
  return loadSpy.mock.calls.flat();
}

test('two quick rotations each load their model at once', async () => {
  expect(await recordModelLoads([0.5, 2])).toEqual([
    'landscape',
    'portrait',
    'landscape',
  ]);
});

test('a model that keeps failing is not reloaded on every frame', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const loads = await recordModelLoads(Array(10).fill(2), {
    isInferenceFailing: true,
  });
  expect(loads).toHaveLength(2);
});
