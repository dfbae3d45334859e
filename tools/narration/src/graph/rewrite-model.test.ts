import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

// The runtime comes with `npm ci --prefix tools/narration`, which CI runs.
const isInstalled = existsSync(join(__dirname, '../../node_modules/onnx-buf'));

(isInstalled ? describe : describe.skip)('the rewritten model', () => {
  const run = {};
  beforeAll(() => {
    const args = ['--import', 'tsx', join(__dirname, '../test/run-sample-model.ts')];
    Object.assign(run, JSON.parse(execFileSync(process.execPath, args, { encoding: 'utf8' })));
  });

  test('makes the same sound at every length', () => {
    expect(run.after.sounds.map(({ length }) => length)).toEqual([3, 33, 36, 453]);
    run.before.sounds.forEach((sound, index) => {
      const errors = sound.map((value, at) => value - run.after.sounds[index][at]);
      expect(Math.hypot(...errors) / Math.hypot(...sound)).toBeLessThan(1e-4);
    });
  });

  test('keeps only the cube and the short and the strided convolution as they were', () => {
    const slow = ({ operators }) => operators.filter((op) => /^(Conv|Pow|ReduceMean)$/.test(op));
    expect(slow(run.before)).toHaveLength(8);
    expect(slow(run.after)).toEqual(['Pow', 'Conv', 'Conv']);
  });

  test('reports its durations', () => {
    expect(run.after.outputs).toEqual([...run.before.outputs, '/encoder/Clip_output_0']);
  });
});
