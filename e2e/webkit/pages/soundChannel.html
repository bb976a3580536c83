<!doctype html><meta charset="utf-8" /><title>Copying one channel of stereo sound ends the page</title>
<pre></pre>
<script type="module">
  const show = (expected, got) => (document.querySelector('pre').textContent = `Expected: ${expected}\nGot: ${got}`);
  const data = Float32Array.of(0.25, 0.25, 0.5, 0.5);
  const sound = new AudioData({
    format: 'f32-planar',
    sampleRate: 48000,
    numberOfChannels: 2,
    numberOfFrames: 2,
    timestamp: 0,
    data,
  });
  const right = new Float32Array(2);
  sound.copyTo(right, { planeIndex: 1, format: 'f32-planar' });
  show([0.5, 0.5], right);
</script>
