import { sampleServer } from '@fanoos/api/src/test/sample-server';
import { publishableContent, sampleContent } from '@fanoos/content/src/test/sample-content';
import { levelAt, sampleAudio, sampleStudio } from './test/sample-studio';

const LABELS = '2.0\t4.0\tfirst\r\n5.0\t7.5\tsecond\r\n';
const READER_LEVEL = 0.5;

function recorded(track, labels = LABELS) {
  const content = sampleContent().build();
  content.write(`${track}.wav`, sampleAudio(12_000, READER_LEVEL)).write(`${track}.txt`, labels);
  return sampleStudio(content);
}

test('a recording with its labels takes the voice’s place and is published', async () => {
  const labels = Array.from({ length: 74 }, (_, at) => `${at + 2}\t${at + 2.9}`).join('\n');
  const content = publishableContent().build();
  content.write('stories/ship/recordings/micro.wav', sampleAudio(80_000, READER_LEVEL));
  const studio = sampleStudio(content.write('stories/ship/recordings/micro.txt', labels));
  await studio.narrate();

  const server = await sampleServer(studio.content);
  const chapter = (await server.manifest()).chapters.find(({ id }) => id === 'ship-micro');
  const audio = await server.send(`/media/${chapter.audioPath}`);
  const transcript = await server.send(`/media/${chapter.transcriptPath}`);

  expect(levelAt(audio.body, 1000)).toBe(READER_LEVEL);
  const segments = JSON.parse(transcript.body.toString());
  expect(segments).toHaveLength(74);
  expect(segments.slice(1, 3)).toEqual([
    { startMs: 1120, endMs: 2020, text: 'The ship came to rest.', arabic: null },
    { startMs: 2120, endMs: 3020, text: 'All was still.', arabic: null },
  ]);
  expect(studio.voice.symbols).not.toHaveBeenCalled();
  expect(studio.voice.speak).not.toHaveBeenCalled();
});

test('a recorded du’a is cut at its labels to make the practice track', async () => {
  const studio = recorded('duas/rain/recordings/dua');
  await studio.narrate();

  const { practice } = studio.json('duas/rain/media/narration.json');
  const audio = studio.content.read('duas/rain/media/practice.m4a');
  expect(practice.recording).toBe('dua.wav');
  expect(practice.phrases.map(({ startMs, endMs }) => endMs - startMs)).toEqual([2000, 2500]);
  expect([1000, 4000, 7000].map((ms) => levelAt(audio, ms))).toEqual([0.5, 0, 0.5]);
});

test('the voice returns when the recording is taken away', async () => {
  const studio = recorded('stories/ship/recordings/micro');
  await studio.narrate();
  studio.content.remove('stories/ship/recordings');
  await studio.narrate();

  expect(studio.json('stories/ship/media/narration.json').micro.voice).toBe('af_heart');
});

test('a label past the end of the audio is named, and the old track kept', async () => {
  const studio = recorded('stories/ship/recordings/micro', '2\t4\n5\t13\n');
  const before = studio.content.read('stories/ship/media/micro.m4a');

  await expect(studio.narrate()).rejects.toThrow('micro.txt:2: this label ends after micro.wav');
  expect(studio.content.read('stories/ship/media/micro.m4a')).toEqual(before);
});
