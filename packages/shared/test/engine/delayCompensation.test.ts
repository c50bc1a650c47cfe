import { createDetection, startTestDrive } from './testDrive';

/** A person who crosses at 0.1 frame widths a second, last detected at x = 0.66. */
function drawCrossingPerson(displayDelayMs: number) {
  const drive = startTestDrive();
  const results = Array.from({ length: 10 }, (_, index) => {
    const box = { x: 0.57 + index * 0.01, y: 0.5, w: 0.05, h: 0.15 };
    return drive.runInference([createDetection('person', box)], {
      displayDelayMs,
    });
  });
  return results[9].detections[0];
}

test.each([
  [0, 0.66],
  [150, 0.675],
  [2000, 0.685],
])('a display delay of %d ms draws the box at x = %d', (delayMs, expectedX) => {
  expect(drawCrossingPerson(delayMs).box.x).toBeCloseTo(expectedX, 5);
});

test('a box drawn outside the corridor keeps the level of the detected box', () => {
  expect(drawCrossingPerson(250).level).toBe('yellow');
});
