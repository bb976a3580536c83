<!doctype html><meta charset="utf-8" /><title>A canvas draws HDR as if it were not</title>
<pre></pre>
<script type="module">
  const show = (expected, got) => (document.querySelector('pre').textContent = `Expected: ${expected}\nGot: ${got}`);
  function drawn(transfer) {
    const colorSpace = { transfer, primaries: 'bt709', matrix: 'bt709', fullRange: false };
    const frame = new VideoFrame(new Uint8Array(384).fill(128), {
      format: 'I420',
      codedWidth: 16,
      codedHeight: 16,
      timestamp: 0,
      colorSpace,
    });
    const canvas = new OffscreenCanvas(16, 16).getContext('2d');
    canvas.drawImage(frame, 0, 0);
    return canvas.getImageData(8, 8, 1, 1).data[1];
  }
  show('two different greys', [drawn('bt709'), drawn('pq')]);
</script>
