import {
  cacheDirectory,
  copyAsync,
  deleteAsync,
  downloadAsync,
  readAsStringAsync,
} from 'expo-file-system/legacy';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { v4 as uuid } from 'uuid';

/** A bundled file is a Metro address, an Android resource or an iOS path. A web view can open a data URI on all. */
async function readBundled(file) {
  const { uri } = Image.resolveAssetSource(file);
  const copy = `${cacheDirectory}sound-${uuid()}.mp3`;
  await (uri.startsWith('http') ? downloadAsync(uri, copy) : copyAsync({ from: uri, to: copy }));
  const base64 = await readAsStringAsync(copy, { encoding: 'base64' });
  await deleteAsync(copy);
  return base64;
}

const playerPage = (base64, rate) => `<audio src="data:audio/mpeg;base64,${base64}"></audio><script>
const audio = document.querySelector('audio');
const tell = (news) => () => window.ReactNativeWebView.postMessage(news);
audio.onended = tell('ended');
audio.onerror = tell('failed');
audio.playbackRate = ${Number(rate)};
audio.play().catch(tell('failed'));
</script>`;

/** Plays a bundled MP3 once, for as long as it is mounted. `onError` must keep its identity. */
export function Sound({ file, rate, onEnd, onError }) {
  const [base64, setBase64] = useState(null);
  useEffect(() => {
    readBundled(file).then(setBase64, onError);
  }, [file, onError]);
  if (!base64) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <WebView
        testID="sound"
        originWhitelist={['*']}
        source={{ html: playerPage(base64, rate) }}
        allowsInlineMediaPlayback
        mediaPlaybackRequiresUserAction={false}
        onMessage={({ nativeEvent }) => (nativeEvent.data === 'ended' ? onEnd() : onError())}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { height: 1, opacity: 0, overflow: 'hidden', position: 'absolute', width: 1 },
});
