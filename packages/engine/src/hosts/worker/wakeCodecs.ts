/** WebKitGTK starts its media library for a frame or a decoder. An encoder that comes before either ends the page. */
export function wakeCodecs(): void {
  if (typeof VideoFrame === 'undefined') return;
  new VideoFrame(new Uint8Array(6), { format: 'I420', codedWidth: 2, codedHeight: 2, timestamp: 0 }).close();
}
