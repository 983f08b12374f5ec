import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { readBundled } from '../../utils/readBundled';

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
        onRenderProcessGone={onError}
        onContentProcessDidTerminate={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { height: 1, opacity: 0, overflow: 'hidden', position: 'absolute', width: 1 },
});
