export type Weights = (name: string) => { values: Float32Array; shape: number[] };

type Header = Record<string, { dtype: string; shape: number[]; data_offsets: [number, number] }>;

/** The file is a header's length, that header in JSON, and then the tensors' bytes. */
export function readSafetensors(file: Buffer): Weights {
  const headerEnd = 8 + Number(file.readBigUInt64LE());
  const header: Header = JSON.parse(file.toString('utf8', 8, headerEnd));
  return (name) => {
    const tensor = header[name];
    if (tensor?.dtype !== 'F32') throw new Error(`The model has no 32-bit weights named ${name}`);
    const bytes = new Uint8Array(file.subarray(headerEnd).subarray(...tensor.data_offsets));
    return { values: new Float32Array(bytes.buffer), shape: tensor.shape };
  };
}
