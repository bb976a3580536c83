<!doctype html><meta charset="utf-8" /><title>Frames after a negative time get the wrong time</title>
<pre></pre>
<script type="module">
  const show = (expected, got) => (document.querySelector('pre').textContent = `Expected: ${expected}\nGot: ${got}`);
  // One red H.264 key frame.
  const data = Uint8Array.from(
    atob('AAAAAWdCwArZCWwEQAAAAwBAAAAMg8SJkgAAAAFoy4PLIAAAAWWIhArxGKAAJAMcAAQ644AAl8SddeA='),
    (c) => c.charCodeAt(0),
  );
  const [sent, got] = [[-200000, -100000, 0, 100000, 200000], []];
  const decoder = new VideoDecoder({
    output: (frame) => (got.push(frame.timestamp), frame.close()),
    error: console.error,
  });
  decoder.configure({ codec: 'avc1.42c00a', codedWidth: 32, codedHeight: 32 });
  for (const timestamp of sent)
    decoder.decode(new EncodedVideoChunk({ type: 'key', timestamp, duration: 100000, data }));
  await decoder.flush();
  show(sent, got);
</script>
