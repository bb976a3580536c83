const OGG = 0x4f676753;
const MATROSKA = 0x1a45dfa3;

export function limitAudioContainers(): void {
  const { decodeAudioData } = BaseAudioContext.prototype;
  BaseAudioContext.prototype.decodeAudioData = function (bytes, onDone, onError) {
    const isRefused = bytes.byteLength >= 4 && [OGG, MATROSKA].includes(new DataView(bytes).getUint32(0));
    // Zeros are no format at all, so the refusal reaches the promise and the callback as any other does.
    return decodeAudioData.call(this, isRefused ? new ArrayBuffer(4) : bytes, onDone, onError);
  };
}
