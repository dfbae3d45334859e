import { createStore } from 'zustand/vanilla';
import { type App, openApp } from '@/core/open-app';
import { duaPlaylist, soundscapePlaylist, storyPlaylist } from '@/domain/playlist/playlist';
import { createAudioOutput, STATUS_INTERVAL_MS } from '@/services/audio';
import { createContentHost } from '@/services/content';
import { folderNames } from '@/services/folders';
import { createMicrophone } from '@/services/microphone';
import { createStorePurchases } from '@/services/store-purchases';
import { amina } from '../../../../dev/sample-family';
import { createFakeHost } from '../../../../dev/stand-ins/fake-host';
import { fixedCatalog } from '../../../../dev/stand-ins/fixed-catalog';
import { switchedNetwork, withHostSwitches } from '../../../../dev/stand-ins/switched-host';
import { createTestStore } from '../../../../dev/stand-ins/test-store';
import { defaultSwitches } from '../../../../dev/switches';
import { createManualClock } from './manual-clock';
import { createMemoryFiles, createMemoryStorage, createSignal } from './memory-devices';
import { createMemorySoundFiles } from './memory-sound-files';
import { nodeCryptography } from './node-cryptography';
import { SimulatedAudio } from './simulated-audio';

const { setImmediate: nextTurn } = require('node:timers/promises');

/** The whole app on stand-ins, with a clock that moves only when told to. */
export class Phone {
  app: App;
  storage = createMemoryStorage();
  secrets = createMemoryStorage();
  files = createMemoryFiles();
  soundFiles = createMemorySoundFiles(this.files);
  switches = createStore(() => defaultSwitches);
  healthyHost = createFakeHost(() => this.manifest);
  /** Tests replace it to bend a reply. */
  host = this.healthyHost;
  requests = [];
  /** What came out of the speaker, a step at a time. */
  sounded = [];
  isStalled = false;
  isInForeground = true;
  /** Says which streams the host fails, while it answers for everything else. */
  failsToStream = (_uri) => false;
  /** A promise keeps the store's sheet open. */
  confirmsPurchase = true;
  contact = {};
  uses24Hours = false;

  constructor({ platform = 'android', time = '2027-01-06T12:00:00', chapterSec = 300 } = {}) {
    this.platform = platform;
    this.clock = createManualClock(time);
    this.manifest = fixedCatalog(chapterSec);
  }

  /** From here on no audio can be readied, so chapters depend on their streams. */
  streamOnly() {
    this.files.ready.size = () => Promise.reject(new Error('No such folder'));
    return this;
  }

  /** A phone that is past the first run, with the first of these children listening. */
  static async withFamily(children = [{}], options = {}) {
    const phone = new Phone(options);
    const { gate, profiles } = await phone.launch();
    await gate.setPin('1234');
    for (const child of children) await profiles.add({ ...amina, ...child });
    gate.shut();
    profiles.choose(phone.childId());
    await phone.settle();
    return phone;
  }

  supplyOf(uri) {
    if (uri.startsWith('file:')) return this.files.exists(uri) ? 'flowing' : 'none';
    if (this.switches.getState().host === 'offline' || this.failsToStream(uri)) return 'none';
    return this.isStalled ? 'stalled' : 'flowing';
  }

  /** Kills whatever is running, without warning, and starts the app. */
  async launch() {
    const life = {};
    this.life = life;
    const whileAlive = (device) =>
      new Proxy(device, {
        get: (_, name) => (this.life === life ? device[name] : () => new Promise(() => {})),
      });
    const { getState, setState } = this.switches;
    const subscribe = (hear) => this.switches.subscribe((...s) => this.life === life && hear(...s));
    const switches = { getState, setState, subscribe };
    this.audio = new SimulatedAudio(
      this.platform,
      (uri) => this.supplyOf(uri),
      this.soundFiles.disk,
    );
    const audio = createAudioOutput(this.audio, this.platform);
    this.players = this.audio.players;
    [this.main, this.ambience] = this.players;
    this.foreground = createSignal();
    this.background = createSignal();
    this.foreground.on(() => Object.assign(this, { isInForeground: true }));
    this.background.on(() => Object.assign(this, { isInForeground: false }));
    const send = (url, init) => {
      this.requests.push({ url, ...init.headers });
      return this.host(url, init);
    };
    this.services = {
      audio,
      clock: {
        ...this.clock,
        after: (ms, run) => this.clock.after(ms, () => this.life === life && run()),
      },
      contact: this.contact,
      content: createContentHost('https://content.invalid', withHostSwitches(send, switches)),
      cryptography: nodeCryptography,
      files: {
        ...this.files,
        ...Object.fromEntries(folderNames.map((name) => [name, whileAlive(this.files[name])])),
      },
      lifecycle: {
        isInForeground: () => this.isInForeground,
        onForeground: this.foreground.on,
        onBackground: this.background.on,
      },
      locale: { uses24Hours: () => this.uses24Hours },
      microphone: createMicrophone(this.audio, this.platform),
      network: switchedNetwork(
        { isConnected: () => true, isMetered: () => false, onChange: () => () => {} },
        switches,
      ),
      purchases: createStorePurchases(
        createTestStore(switches, {
          now: this.clock.now,
          showSheet: async () => this.confirmsPurchase,
          listsPending: this.platform === 'android',
        }),
        { isOnline: () => getState().store !== 'unreachable', clock: this.clock },
      ),
      secrets: whileAlive(this.secrets),
      soundFiles: whileAlive(this.soundFiles),
      storage: whileAlive(this.storage),
    };
    this.app = await openApp(this.services);
    await this.settle();
    return this.app;
  }

  /** Lets promises and statuses land, without any time passing. */
  async settle() {
    do {
      for (const player of this.players) player.deliver();
      await nextTurn();
    } while (this.players.some(({ pending }) => pending.length > 0));
  }

  async pass(seconds) {
    for (let step = 0; step < Math.round((seconds * 1000) / STATUS_INTERVAL_MS); step++) {
      const [main, ambience] = this.players.map((player) => {
        const { uri, volume } = player;
        return player.advance(STATUS_INTERVAL_MS) > 0 ? { uri, volume } : null;
      });
      for (const recorder of this.audio.recorders) recorder.advance(STATUS_INTERVAL_MS);
      this.clock.advance(STATUS_INTERVAL_MS);
      const childId = this.app.profiles.active.getState()?.id;
      if (main || ambience)
        this.sounded.push({ at: this.clock.monotonic(), childId, main, ambience });
      await this.settle();
    }
  }

  async set(switches) {
    this.switches.setState(switches);
    await this.settle();
  }

  async startCall() {
    this.audio.startCall();
    await this.settle();
  }

  async endCall() {
    this.audio.endCall();
    await this.settle();
  }

  story(id = 'ship', kind = 'full') {
    const story = this.app.library.getState().storyById.get(id);
    return storyPlaylist(story, kind);
  }

  soundscape = (id) => soundscapePlaylist(this.manifest.soundscapes.find((item) => item.id === id));
  dua = (id) => duaPlaylist(this.manifest.duas.find((item) => item.id === id));

  async download({ steps } = this.story()) {
    this.app.downloads.add(steps.map(({ track }) => track.id));
    await this.settle();
  }

  /** Returns once the first sound is about to play. */
  async play(playlist = this.story(), index = 0) {
    const refusal = this.app.player.play(playlist, index);
    await this.pass(0.2);
    return refusal;
  }

  get playback() {
    return this.app.player.state.getState();
  }

  childId = (index = 0) => this.app.profiles.all.getState()[index].id;
  place = (chapterId, child = 0) =>
    this.app.progress.places(this.childId(child)).getState()[chapterId];

  sessions(child = 0) {
    return [...this.storage.data]
      .filter(([key]) => key.startsWith(`child/${this.childId(child)}/sessions/`))
      .filter(([key]) => !key.includes('#damaged'))
      .flatMap(([, text]) => JSON.parse(text).data);
  }

  bookedSeconds = (child = 0) =>
    this.sessions(child).reduce((sum, { seconds }) => sum + seconds, 0);
}
