/** Samples are mono, at `SAMPLE_RATE`. */
export interface Encoder {
  /** Reads an audio file of any type, at another rate if one is given. */
  decode(file: string, rate?: number): Promise<Float32Array>;
  /** Brings speech to the library's loudness and returns the bytes of an .m4a file. */
  master(samples: Float32Array): Promise<Uint8Array>;
}
