declare module '@cornerstonejs/codec-libjpeg-turbo-8bit/wasm' {
  const bytes: Uint8Array<ArrayBuffer>;
  export default bytes;
}

declare module '@cornerstonejs/codec-libjpeg-turbo-8bit/wasmjs' {
  type Frame = { width: number; height: number; bitsPerSample: number; componentCount: number; isSigned: boolean };

  /** Both buffers are views of the module's memory. */
  class JPEGEncoder {
    setQuality(percent: number): void;
    setProgressive(isOn: 0 | 1): void;
    setSubSampling(kind: number): void;
    getDecodedBuffer(frame: Frame): Uint8Array<ArrayBuffer>;
    encode(): void;
    getEncodedBuffer(): Uint8Array<ArrayBuffer>;
  }

  export default function create(options: { wasmBinary: Uint8Array }): Promise<{ JPEGEncoder: typeof JPEGEncoder }>;
}
