<!doctype html><meta charset="utf-8" /><title>The AAC encoder gives all packets one time, and drops the last</title>
<pre></pre>
<script type="module">
  const show = (expected, got) => (document.querySelector('pre').textContent = `Expected: ${expected}\nGot: ${got}`);
  const times = [];
  const format = { sampleRate: 48000, numberOfChannels: 1 };
  const encoder = new AudioEncoder({ output: ({ timestamp }) => times.push(timestamp), error: console.error });
  encoder.configure({ ...format, codec: 'mp4a.40.2', bitrate: 128000 });
  encoder.encode(
    new AudioData({
      ...format,
      format: 'f32-planar',
      numberOfFrames: 4500,
      timestamp: 0,
      data: new Float32Array(4500),
    }),
  );
  await encoder.flush();
  show('5 or more times, 21333 apart', times);
</script>
