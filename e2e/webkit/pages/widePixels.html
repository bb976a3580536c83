<!doctype html><meta charset="utf-8" /><title>A frame of wide pixels loses its lower rows</title>
<pre></pre>
<script type="module">
  const show = (expected, got) => (document.querySelector('pre').textContent = `Expected: ${expected}\nGot: ${got}`);
  // One red H.264 key frame of 32 × 32 pixels, each twice as wide as it is high.
  const data = Uint8Array.from(
    atob('AAAAAWdCwArZCWxAQAAAAwBAAAAMg8SJkgAAAAFoy4PLIAAAAWWIhArxGKAAJAMcAAQ644AAl8SddeA='),
    (c) => c.charCodeAt(0),
  );
  const output = ({ visibleRect }) => show('32 × 32', `${visibleRect.width} × ${visibleRect.height}`);
  const decoder = new VideoDecoder({ output, error: console.error });
  decoder.configure({ codec: 'avc1.42c00a', codedWidth: 32, codedHeight: 32 });
  decoder.decode(new EncodedVideoChunk({ type: 'key', timestamp: 0, data }));
  await decoder.flush();
</script>
