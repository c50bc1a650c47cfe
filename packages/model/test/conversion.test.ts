// Holds the converted model against the source graph, on a drawn street.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const SCRIPT_PATH = join(__dirname, 'support/compareWithSource.ts');

// TensorFlow.js is slow on the CPU, and portrait differs only in its sizes.
describe('the landscape model', () => {
  let comparison: { cellCount: number; floatError: number; int8Error: number };

  beforeAll(() => {
    comparison = JSON.parse(
      execFileSync(
        process.execPath,
        ['--import', 'tsx', SCRIPT_PATH, 'landscape'],
        { encoding: 'utf8', stdio: 'pipe' }
      )
    );
  });

  it('is compared on several confident cells', () => {
    expect(comparison.cellCount).toBeGreaterThan(10);
  });

  it("reproduces the source graph's scores and boxes in float32", () => {
    expect(comparison.floatError).toBeLessThan(1e-5);
  });

  it('stays close to them in the int8 file that ships', () => {
    expect(comparison.int8Error).toBeLessThan(0.06);
  });
});
