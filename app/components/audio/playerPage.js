/**
 * The page that plays an MP3 in a phone's web view. It posts one message: `ended`, `failed`, or
 * `interrupted` if a call, an unplugged headset or leaving the app stopped it early.
 * `range` is `[offset, length]` in bytes, both multiples of three, for one sound in a pack.
 */
export function playerPage({ base64, range, rate }) {
  const [offset, length] = range?.map((bytes) => (bytes / 3) * 4) ?? [0, base64.length];
  return `<audio src="data:audio/mpeg;base64,${base64.slice(offset, offset + length)}"></audio><script>
const audio = document.querySelector('audio');
let hasTold = false;
const tell = (outcome) => {
  if (!hasTold) window.ReactNativeWebView.postMessage(outcome);
  hasTold = true;
};
audio.onended = () => tell('ended');
audio.onpause = () => tell(audio.ended ? 'ended' : 'interrupted');
audio.onerror = () => tell('failed');
audio.playbackRate = ${Number(rate)};
audio.play().catch(() => tell('failed'));
</script>`;
}
