import type { RawDetection } from '../../../src/types';
import { createEnvironmentScan } from '../../../src/vision/scan/environmentScan';
import {
  addNoise,
  BLACK,
  blurFrame,
  createEllipse,
  createRectangle,
  paintShape,
  PORTRAIT,
  renderFrame,
  scaleExposure,
  street,
  type Scene,
} from '../sceneFixtures';
import { getProposedCells, runScan } from './scanFixtures';

const STILL = renderFrame(street);
const COVERED = renderFrame(() => BLACK);

/** The view after driving forwards until the scene is `zoom` times as large. */
function renderZoomed(zoom: number) {
  return renderFrame((x, y) =>
    street(0.5 + (x - 0.5) / zoom, 0.5 + (y - 0.5) / zoom)
  );
}

function getCompletionTime(states: ReturnType<typeof runScan>) {
  return states.find(({ status }) => status === 'done')?.t;
}

describe('a parked car', () => {
  test('reports progress in proportion to time', () => {
    expect(runScan(() => STILL, { durationMs: 2000 }).at(-1)).toEqual({
      t: 2000,
      status: 'scanning',
      progress: 0.4,
    });
  });

  test('completes after 5 s', () => {
    expect(getCompletionTime(runScan(() => STILL))).toBe(5000);
  });

  test('stays done when the view changes afterwards', () => {
    const states = runScan(t => (t <= 5000 ? STILL : COVERED), {
      durationMs: 7000,
    });
    expect(states.at(-1)?.status).toBe('done');
  });

  test.each([0.5, 1.5])(
    'ignores an exposure change by a factor of %d',
    gain => {
      const exposed = renderFrame(scaleExposure(street, gain));
      expect(
        getCompletionTime(runScan(t => (t < 2000 ? STILL : exposed)))
      ).toBe(5000);
    }
  );

  test('ignores sensor noise at dusk', () => {
    const dusk = renderFrame(scaleExposure(street, 0.3));
    expect(getCompletionTime(runScan(t => addNoise(dusk, 6, t)))).toBe(5000);
  });

  test('ignores a wiper each second', () => {
    expect(
      getCompletionTime(runScan(t => (t % 1000 === 500 ? COVERED : STILL)))
    ).toBe(5000);
  });

  test('ignores a passer-by whom the detector misses', () => {
    const states = runScan(t =>
      renderFrame(
        paintShape(
          street,
          createRectangle({ x: t / 6000, y: 0.2, w: 0.15, h: 0.7 }),
          [40, 50, 90]
        )
      )
    );
    expect(getCompletionTime(states)).toBe(5000);
  });

  test('ignores a detected bus that fills most of the view', () => {
    const bus: RawDetection = {
      cls: 'bus',
      score: 0.8,
      box: { x: 0, y: 0.1, w: 0.75, h: 0.7 },
    };
    const livery: Scene = (x, y) => street(x + 1, y);
    const withBus = renderFrame(
      paintShape(street, createRectangle(bus.box), livery)
    );
    const isPassing = (t: number) => t >= 1000 && t <= 2000;
    const states = runScan(t => (isPassing(t) ? withBus : STILL), {
      getDetections: t => (isPassing(t) ? [bus] : []),
    });
    expect(getCompletionTime(states)).toBe(5000);
  });

  test('does not mask a dark figure that enters in the last second', () => {
    const withFigure = renderFrame(
      paintShape(street, createEllipse(0, 0.5, 0.2), BLACK)
    );
    expect(
      getProposedCells(runScan(t => (t < 4000 ? STILL : withFigure)))
    ).not.toContain(true);
  });
});

describe('restarts', () => {
  test('a moving car is refused', () => {
    const states = runScan(t => renderZoomed(1 + t / 5000), {
      durationMs: 7000,
    });
    expect(
      new Set(states.filter(({ t }) => t >= 1500).map(({ status }) => status))
    ).toEqual(new Set(['moving']));
  });

  test('a creeping car is refused', () => {
    expect(
      getCompletionTime(runScan(t => renderZoomed(1 + t / 50_000)))
    ).toBeUndefined();
  });

  test('a full 5 s follow a move', () => {
    const moved = renderZoomed(1.3);
    const states = runScan(t => (t < 3000 ? STILL : moved), {
      durationMs: 10_000,
    });
    expect(getCompletionTime(states)).toBe(8750);
  });

  test.each([
    ['black', COVERED],
    ['blurred', blurFrame(STILL)],
  ])('a %s view is reported as covered', (_, frame) => {
    expect(runScan(() => frame).at(-1)).toEqual({
      t: 5000,
      status: 'covered',
      progress: 0,
    });
  });

  test('the scan starts when the lens is uncovered', () => {
    expect(
      getCompletionTime(
        runScan(t => (t < 2000 ? COVERED : STILL), { durationMs: 8000 })
      )
    ).toBe(7000);
  });

  test.each([
    ['a long gap between frames', 60_000, STILL],
    ['a rotation', 2100, renderFrame(street, PORTRAIT)],
  ])('%s restarts the scan', (_, t, frame) => {
    const scan = createEnvironmentScan();
    scan.addFrame(0, STILL, []);
    scan.addFrame(2000, STILL, []);
    expect(scan.addFrame(t, frame, [])).toEqual({
      status: 'scanning',
      progress: 0,
    });
  });
});
