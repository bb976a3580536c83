<!doctype html><meta charset="utf-8" /><title>An encoder that is the first codec to be used ends the page</title>
<pre></pre>
<script type="module">
  const show = (expected, got) => (document.querySelector('pre').textContent = `Expected: ${expected}\nGot: ${got}`);
  const encoder = new VideoEncoder({ output() {}, error: console.error });
  encoder.configure({ codec: 'avc1.42401e', width: 320, height: 180 });
  await encoder.flush();
  show('configured', encoder.state);
</script>
