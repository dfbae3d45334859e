import { sayingPlaylist } from '@/domain/playlist/playlist';
import { duaSaying } from '@/domain/playlist/saying';
import { Phone } from '@/test/phone';

/** Three phrases of 1.4 s, A, B and C. The last runs to the very end of the file. */
async function lesson(platform, manner) {
  const phone = await Phone.withFamily([{}], { platform });
  const [dua] = phone.manifest.duas;
  const phrases = [600, 3000, 6600].map((startMs, at) => ({
    ...dua.phrases[0],
    startMs,
    endMs: startMs + 1400,
    count: [33, 33, 34][at],
  }));
  const playlist = sayingPlaylist(duaSaying({ ...dua, phrases }), manner);
  await phone.play(playlist);
  phone.clock.timersFrozen = platform === 'android';

  /** Each phrase as its middle comes out of the speaker, and a space for each silence. */
  async function listen() {
    let heard = '';
    for (let step = 0; step < 2000 && phone.playback.phase !== 'ended'; step++) {
      const { positionMs, volume, rate, isSounding } = phone.main;
      const at = phrases.findIndex(
        ({ startMs }) => positionMs <= startMs + 700 && startMs + 700 < positionMs + 200 * rate,
      );
      if (isSounding) heard += volume === 0 ? ' ' : ('ABC'[at] ?? '');
      await phone.pass(0.2);
    }
    return heard.replace(/ +/g, ' ');
  }
  return { phone, listen };
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each([
    [{ mode: 1 }, 'B'],
    [{ mode: 2, times: 3 }, 'CCC'],
    [{ mode: 'listen', times: 3 }, 'ABCABCABC'],
    [{ mode: 'practice' }, 'A B AB C ABC '],
    [{ mode: 'practice', isSlow: true, times: 2 }, 'A B AB C ABC A B AB C ABC '],
    [{ mode: 'count' }, 'A'.repeat(33) + 'B'.repeat(33) + 'C'.repeat(34)],
  ])('%j is heard as it should be', async (manner, expected) => {
    const { phone, listen } = await lesson(platform, manner);
    expect(await listen()).toBe(expected);
    await phone.pass(3);
    expect([phone.playback.phase, phone.main.isSounding]).toEqual(['ended', false]);
  });

  test.each(['practice', 'count'])(
    '%s is one session, which counts toward the limit',
    async (mode) => {
      const { phone, listen } = await lesson(platform, { mode });
      const phases = new Set();
      phone.app.player.state.subscribe(({ phase }) => phases.add(phase));
      await listen();
      expect([...phases]).toEqual(['playing', 'ended']);
      expect(phone.sessions()).toHaveLength(1);
      const { durationMs } = phone.playback.playlist.steps[0].track;
      expect(phone.bookedSeconds()).toBeGreaterThanOrEqual(Math.floor(durationMs / 1000));
      expect(phone.bookedSeconds()).toBeLessThanOrEqual(phone.sounded.length / 5);
    },
  );

  test('a call in the child’s turn pauses it, and it goes on from there', async () => {
    const { phone, listen } = await lesson(platform, { mode: 'practice' });
    await phone.pass(3);
    await phone.startCall();
    await phone.pass(30);
    expect(phone.playback.phase).toBe('paused');
    await phone.endCall();
    expect(await listen()).toBe(' B AB C ABC ');
  });

  test('skipping back moves within the practice, and the lock screen’s Play starts it again', async () => {
    const { phone, listen } = await lesson(platform, { mode: 'practice' });
    await phone.pass(12);
    phone.app.player.skipBack();
    await phone.settle();
    expect(await listen()).toBe('A B AB C ABC ');
    await phone.pass(5);
    phone.main.setPlaying(true);
    await phone.settle();
    expect(await listen()).toBe('A B AB C ABC ');
  });

  test('what follows a slow practice is at its own speed and volume', async () => {
    const { phone } = await lesson(platform, { mode: 'practice', isSlow: true });
    await phone.pass(4);
    expect(phone.main).toMatchObject({ rate: 0.75, volume: 0 });
    await phone.play();
    expect(phone.main).toMatchObject({ rate: 1, volume: 1 });
  });
});
