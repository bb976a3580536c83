<!doctype html><meta charset="utf-8" /><title>A new frame ignores the stride that it is given</title>
<pre></pre>
<script type="module">
  const show = (expected, got) => (document.querySelector('pre').textContent = `Expected: ${expected}\nGot: ${got}`);
  // Rows of 16 samples of 200, each padded with 16 of 0.
  const padded = new Uint8Array(32 * 24).map((_, at) => (at % 32 < 16 ? 200 : 0));
  const layout = [
    { offset: 0, stride: 32 },
    { offset: 32 * 16, stride: 32 },
  ];
  const frame = new VideoFrame(padded, { format: 'NV12', codedWidth: 16, codedHeight: 16, timestamp: 0, layout });
  const copy = new Uint8Array(frame.allocationSize());
  await frame.copyTo(copy);
  show('samples of 200', `samples of ${[...new Set(copy)]}`);
</script>
