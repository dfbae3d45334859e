import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const source = path.join(__dirname, '..');

const imports = readdirSync(source, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file) && !/(^|\/)test\/|\.test\./.test(file))
  .flatMap((file) =>
    [...readFileSync(path.join(source, file), 'utf8').matchAll(/from '([^']+)'/g)].map(
      ([, to]) => ({ file, to }),
    ),
  );

test('services, storage and shared components import no feature', () => {
  const shared = imports.filter(({ file }) =>
    /^(services|storage|components|theme|lib)\//.test(file),
  );
  expect(shared.length).toBeGreaterThan(50);
  expect(shared.filter(({ to }) => /features|core/.test(to))).toEqual([]);
});

test('features form no cycle', () => {
  const featureOf = (name) => /features\/([\w-]+)/.exec(name)?.[1];
  let edges = imports
    .map(({ file, to }) => [featureOf(file), featureOf(to)])
    .filter(([a, b]) => a && b && a !== b);
  expect(edges.length).toBeGreaterThan(50);
  // Peels off whatever depends on nothing. Only a cycle survives.
  for (let before = Infinity; edges.length < before;) {
    before = edges.length;
    edges = edges.filter(([, to]) => edges.some(([from]) => from === to));
  }
  expect(edges).toEqual([]);
});
