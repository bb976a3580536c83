import { prototypesOf } from '../patch';

function remove(owner: object, ...names: string[]): void {
  for (const name of names) Reflect.deleteProperty(owner, name);
}

export function removeMissingApis(): void {
  remove(self, 'AudioDecoder', 'AudioEncoder', 'AudioData', 'EncodedAudioChunk', 'ImageDecoder');
  remove(Uint8Array, 'fromBase64', 'fromHex');
  remove(Uint8Array.prototype, 'toBase64', 'setFromBase64', 'toHex', 'setFromHex');
  for (const context of prototypesOf('CanvasRenderingContext2D', 'OffscreenCanvasRenderingContext2D')) {
    remove(context, 'filter');
  }
}
