<!doctype html><meta charset="utf-8" /><title>A 4:4:4 frame cannot be copied</title>
<pre></pre>
<script type="module">
  const show = (expected, got) => (document.querySelector('pre').textContent = `Expected: ${expected}\nGot: ${got}`);
  // One red H.264 key frame in 4:4:4.
  const data = Uint8Array.from(
    atob('AAAAAWf0AAqRmyktgIgAAAMACAAAAwGQeJEssAAAAAFo6+PESEQAAAFliIQAK//+9dvzLJOXN8ClkjHwKaC2v/736hGR'),
    (c) => c.charCodeAt(0),
  );
  let frame;
  const decoder = new VideoDecoder({ output: (decoded) => (frame = decoded), error: console.error });
  decoder.configure({ codec: 'avc1.f4000a', codedWidth: 32, codedHeight: 32 });
  decoder.decode(new EncodedVideoChunk({ type: 'key', timestamp: 0, data }));
  await decoder.flush();
  const copied = frame.copyTo(new Uint8Array(frame.allocationSize()));
  show('3 planes', await copied.then(({ length }) => `${length} planes`, String));
</script>
