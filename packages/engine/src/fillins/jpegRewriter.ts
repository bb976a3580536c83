// The script of a `RewriterThread`.
import type { BlockGrid } from '../image/jpeg/inPlace/grid';
import { ScanRewriter, type Band } from '../image/jpeg/inPlace/ScanRewriter';

let rewriter: ScanRewriter | null = null;

addEventListener('message', ({ data }: MessageEvent<BlockGrid | Band>) => {
  if ('scan' in data) {
    rewriter = ScanRewriter.of(data);
    return postMessage({ answer: rewriter?.definitions ?? null });
  }
  // The first bands are sent before that answer is heard.
  const bytes = rewriter?.write(data) ?? new Uint8Array();
  // This thread makes so few objects that it seldom collects, so used buffers go to the engine's, which often does.
  const used = [...data.inks.map(({ pixels }) => pixels), ...(rewriter?.isLast(data) ? rewriter.buffers : [])];
  const buffers = [bytes, ...used].map(({ buffer }) => buffer as ArrayBuffer);
  postMessage({ answer: bytes, buffers }, buffers);
});
