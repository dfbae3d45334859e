import { readFileSync } from 'node:fs';
import { repoPath } from './expo';
import { autolinking } from './test/app-copy';
import { syntaxFaults } from './test/native-syntax';

const installed = (file) => readFileSync(repoPath('node_modules/expo-audio', file), 'utf8');
const kotlin = (name) => installed(`android/src/main/java/expo/modules/audio/${name}.kt`);

describe('the installed expo-audio, which `npm ci` patches', () => {
  test('takes lasting audio focus on Android, so that an interrupted podcast never resumes', () => {
    const requests = kotlin('AudioModule').matchAll(/DO_NOT_MIX\) {\s+AudioManager\.(\w+)/g);
    expect([...requests].map(([, kind]) => kind)).toEqual(['AUDIOFOCUS_GAIN', 'AUDIOFOCUS_GAIN']);
  });

  test('throws in place of playing when Android refuses focus, as iOS does', () => {
    const [play] = kotlin('AudioModule').match(/Function\("play"\) { player.*?\n {6}}/s);
    expect(play).toMatch(/if \(!lacksFocus\) {\s+player\.ref\.play\(\).*throw /s);
    expect(syntaxFaults('kotlin', play)).toEqual([]);
  });

  test('pauses on Android when the headphones come out', () => {
    expect(kotlin('AudioPlayer')).toContain('.setHandleAudioBecomingNoisy(true)');
  });

  test('never makes the call that blocks an iPhone while a stream loads', () => {
    expect(installed('ios/AudioPlayer.swift').match(/\S.*currentDate\(\)/g)).toEqual([
      'guard isLoaded, isLive, let currentDate = ref.currentItem?.currentDate()',
    ]);
  });
});

describe.each(['apps/mobile', 'dev'])('%s', (project) => {
  test.each(['android', 'apple'])('builds it from source for %s, not from a binary', (platform) => {
    const { configuration, modules } = autolinking('resolve', platform, project);
    expect(configuration.buildFromSource).toEqual(['expo-audio']);
    expect(modules.map(({ packageName }) => packageName)).toContain('expo-audio');
  });
});
