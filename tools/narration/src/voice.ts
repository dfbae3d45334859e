export interface Utterance {
  phonemes: string;
  speaker: string;
  /** 1 is the speaker's own pace. */
  speed: number;
}

export interface Speech {
  samples: Float32Array;
  /** When each symbol of the phonemes is first heard, spaces and punctuation included. */
  symbolStartsMs: number[];
}

export interface Voice {
  /** English text as eSpeak's IPA, in which short words may run together. */
  phonemise(english: string): Promise<string>;
  /** Every symbol that `speak` understands. */
  symbols(): Promise<ReadonlySet<string>>;
  speak(utterance: Utterance): Promise<Speech>;
}
