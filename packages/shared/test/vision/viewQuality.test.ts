import type { Frame } from '../../src/types';
import {
  createViewMonitor,
  isPoorView,
  measureViewQuality,
} from '../../src/vision/viewQuality';
import {
  addNoise,
  blurFrame,
  createEllipse,
  createGrey,
  createRectangle,
  paintShape,
  PORTRAIT,
  renderFrame,
  scaleExposure,
  street,
  type Scene,
} from './sceneFixtures';

const CLEAR = renderFrame(street);
const BLURRED = blurFrame(CLEAR);
const DARK = renderFrame(scaleExposure(street, 0.03));

const tailLights = [0.45, 0.55].reduce<Scene>(
  (scene, x) => paintShape(scene, createEllipse(x, 0.5, 0.015), [255, 40, 30]),
  () => createGrey(3)
);
const headlitRoad = paintShape(
  paintShape(tailLights, createEllipse(0.5, 0.9, 0.35, 0.8), createGrey(70)),
  createRectangle({ x: 0.35, y: 0.6, w: 0.015, h: 0.4 }),
  createGrey(170)
);

describe('one frame', () => {
  test('brightness is the mean luma', () => {
    expect(
      measureViewQuality(renderFrame(() => [200, 100, 40])).brightness
    ).toBe(110);
  });

  test.each([
    ['a street', CLEAR],
    ['a street in portrait', renderFrame(street, PORTRAIT)],
    [
      'a street at a fifth of its brightness',
      renderFrame(scaleExposure(street, 0.2)),
    ],
    ['a night road in headlights', addNoise(renderFrame(headlitRoad), 3)],
  ])('%s is clear', (_, frame) => {
    expect(isPoorView(measureViewQuality(frame))).toBe(false);
  });

  test.each([
    ['a dark street', DARK],
    ['darkness with only tail lights', renderFrame(tailLights)],
    ['a blurred street', BLURRED],
    ['a blurred street with sensor noise', addNoise(BLURRED, 3)],
    ['a finger over the lens', renderFrame(x => [120 + 60 * x, 20, 15])],
    ['white glare', renderFrame(() => createGrey(255))],
  ])('%s is poor', (_, frame) => {
    expect(isPoorView(measureViewQuality(frame))).toBe(true);
  });
});

describe('the view monitor', () => {
  /** Returns the times, within 12 s, at which the view was unclear. */
  function listUnclearTimes(getFrame: (t: number) => Frame, intervalMs = 100) {
    const monitor = createViewMonitor();
    const times: number[] = [];
    for (let t = 0; t < 12_000; t += intervalMs) {
      monitor.update(t, measureViewQuality(getFrame(t)));
      if (monitor.isUnclear()) times.push(t);
    }
    return times;
  }

  test('reports darkness after 1 s', () => {
    expect(listUnclearTimes(() => DARK)[0]).toBe(1000);
  });

  test('reports blur after 5 s', () => {
    expect(listUnclearTimes(() => BLURRED)[0]).toBe(5000);
  });

  test('keeps counting blur through one sharp frame', () => {
    expect(listUnclearTimes(t => (t === 3000 ? CLEAR : BLURRED))[0]).toBe(5000);
  });

  test('counts blur anew after a clear second', () => {
    expect(
      listUnclearTimes(t => (t >= 4000 && t < 5000 ? CLEAR : BLURRED))[0]
    ).toBe(10_000);
  });

  test('recovers within half a second', () => {
    expect(listUnclearTimes(t => (t < 3000 ? DARK : CLEAR)).at(-1)).toBe(3200);
  });

  test.each([100, 500])(
    'ignores a wiper each second, at %d ms a frame',
    intervalMs => {
      expect(
        listUnclearTimes(t => (t % 1000 < 400 ? DARK : CLEAR), intervalMs)
      ).toEqual([]);
    }
  );

  test('forgets earlier frames on reset', () => {
    const monitor = createViewMonitor();
    monitor.update(0, measureViewQuality(DARK));
    monitor.reset();
    monitor.update(60_000, measureViewQuality(DARK));
    expect(monitor.isUnclear()).toBe(false);
  });
});
