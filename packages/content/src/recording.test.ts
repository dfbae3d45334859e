import { readLibrary } from '.';
import { sampleContent } from './test/sample-content';

const FOLDER = 'stories/ship/recordings';
const LABELS = '0.250000\t2.000000\tThe ship came to rest.\n2.500000\t4.125000\t\n';

const recorded = (labels = LABELS) =>
  sampleContent().write(`${FOLDER}/micro.wav`, 'take one').write(`${FOLDER}/micro.txt`, labels);
const chaptersOf = (content) => readLibrary(content.dir).stories[0].chapters;
const timesOf = ({ recording }) => recording?.labels.map(({ startMs, endMs }) => [startMs, endMs]);

test.each([
  ['as Audacity exports them', LABELS],
  ['with a BOM and CRLF', `\uFEFF${LABELS.replaceAll('\n', '\r\n')}`],
  ['with decimal commas', LABELS.replaceAll('.', ',')],
  ['with frequency ranges', LABELS.replaceAll('\n', '\n\\\t100.0\t4000.0\n')],
  ['typed with spaces and blank lines', '0.25 2\n\n2.5 4.125'],
])('labels %s time their own chapter only', (_, labels) => {
  expect(chaptersOf(recorded(labels)).map(timesOf)).toEqual([
    undefined,
    undefined,
    [
      [250, 2000],
      [2500, 4125],
    ],
  ]);
});

test('a du’a takes a recording with a label for each phrase', () => {
  const content = sampleContent()
    .write('duas/rain/recordings/Dua.MP3', 'take one')
    .write('duas/rain/recordings/dua.aup3', 'the project')
    .write('duas/rain/recordings/.DS_Store', '')
    .write('duas/rain/recordings/dua.txt', LABELS);
  expect(readLibrary(content.dir).duas[0].recording.audioFile).toMatch(/Dua\.MP3$/);
});

test('a chapter needs no labels, but a du’a does', () => {
  const content = sampleContent().write(`${FOLDER}/micro.wav`, 'take one');
  expect(chaptersOf(content).map(timesOf)).toEqual([undefined, undefined, []]);

  content.write('duas/rain/recordings/dua.wav', 'take one');
  expect(() => chaptersOf(content)).toThrow('dua.txt: dua.wav needs its labels exported');
});

test('the fingerprint follows the audio and the times, not the labels’ text', () => {
  const fingerprintOf = (content) => chaptersOf(content)[2].fingerprint;
  const takes = [
    sampleContent(),
    sampleContent().write(`${FOLDER}/micro.wav`, 'take one'),
    recorded(),
    recorded().write(`${FOLDER}/micro.wav`, 'take two'),
    recorded(LABELS.replace('2.5', '2.6')),
  ];
  expect(new Set(takes.map(fingerprintOf)).size).toBe(takes.length);
  expect(fingerprintOf(recorded(LABELS.replace('ship', 'boat')))).toBe(fingerprintOf(recorded()));
});

test.each([
  ['0\t1\nabout two\t3', ':2: a label is its start and end in seconds'],
  ['0\t1\n2\t2', ':2: this label must end after it starts'],
  ['0\t2\n1\t3', ':2: this label starts before the one on line 1 ends'],
  ['0\t1', ':1: each sentence needs one label: 2 wanted, 1 found'],
  ['0\t1\n1\t2\n2\t3', ':3: each sentence needs one label: 2 wanted, 3 found'],
])('the labels %j are refused with their line', (labels, complaint) => {
  expect(() => chaptersOf(recorded(labels))).toThrow(`micro.txt${complaint}`);
});

test.each([
  ['full-3.wav', 'full-3.wav: a recording is named after its track: full-1, full-2, micro'],
  ['micro.txt', 'micro.txt:1: each sentence needs one label: 2 wanted, 0 found'],
  ['full-1.txt', 'full-1.txt: these labels have no audio beside them'],
  ['micro.flac', 'micro.wav: micro.flac records this track too'],
])('a stray %s is never passed over in silence', (name, complaint) => {
  expect(() => chaptersOf(recorded().write(`${FOLDER}/${name}`, ''))).toThrow(complaint);
});
