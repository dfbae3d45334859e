import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { preProcessFile } from 'typescript';

/** From the top down. */
const LAYERS = [
  ['Root.tsx', 'app'],
  ['features'],
  ['core'],
  ['domain'],
  ['storage', 'services', 'components', 'theme', 'lib'],
];

const depthOf = (file) => LAYERS.findIndex((names) => names.includes(file.split('/')[0]));

const files = readdirSync(__dirname, { recursive: true }).filter(
  (file) => /\.tsx?$/.test(file) && !/(^|\/)test\/|\.test\./.test(file),
);

const textOf = (file) => readFileSync(path.join(__dirname, file), 'utf8');

const imports = files.flatMap((file) => {
  return preProcessFile(textOf(file), true, true).importedFiles.map(({ fileName: name }) => ({
    file,
    name,
    to: name.startsWith('.') ? path.join(path.dirname(file), name) : /^@\/(.*)/.exec(name)?.[1],
  }));
});
const withinSource = imports.filter(({ to }) => to && !to.startsWith('..'));

test('every file has a layer, and imports go down only', () => {
  expect(files.filter((file) => depthOf(file) === -1)).toEqual([]);
  expect(withinSource.length).toBeGreaterThan(500);
  expect(withinSource.filter(({ file, to }) => depthOf(to) < depthOf(file))).toEqual([]);
});

test('the domain has no React, no screens’ parts and no device library', () => {
  const ofDomain = imports.filter(({ file }) => file.startsWith('domain/'));
  expect(ofDomain.length).toBeGreaterThan(100);
  const forbidden = /react|expo|^zustand$|^@\/(components|theme)\//;
  expect(ofDomain.filter(({ name }) => forbidden.test(name))).toEqual([]);
});

test('screens follow stores and time only through core, which holds them back while locked', () => {
  const ofScreens = files.filter((file) => /^(features|components)\//.test(file));
  expect(ofScreens.length).toBeGreaterThan(100);
  const ownWay = /\.subscribe\(|useSyncExternalStore|setInterval/;
  expect(ofScreens.filter((file) => ownWay.test(textOf(file)))).toEqual([]);
});

test.each(['domain', 'features'])('the folders of %s form no cycle', (layer) => {
  const folderOf = (name) => name.startsWith(`${layer}/`) && name.split('/')[1];
  let edges = withinSource
    .map(({ file, to }) => [folderOf(file), folderOf(to)])
    .filter(([a, b]) => a && b && a !== b);
  expect(edges.length).toBeGreaterThan(20);
  // Peels off whatever depends on nothing. Only a cycle survives.
  for (let before = Infinity; edges.length < before;) {
    before = edges.length;
    edges = edges.filter(([, to]) => edges.some(([from]) => from === to));
  }
  expect(edges).toEqual([]);
});
