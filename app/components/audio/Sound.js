import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { readBundled } from '../../utils/readBundled';
import { playerPage } from './playerPage';

/**
 * Plays a bundled MP3, or the bytes in `range`, once, for as long as it is mounted.
 * `onStop` gets `ended`, `interrupted` or `failed`, and must keep its identity.
 */
export function Sound({ file, range, rate, onStop }) {
  const [base64, setBase64] = useState(null);
  const fail = () => onStop('failed');
  useEffect(() => {
    readBundled(file).then(setBase64, () => onStop('failed'));
  }, [file, onStop]);
  if (!base64) return null;
  return (
    <View aria-hidden style={styles.unseen}>
      <WebView
        testID="sound"
        originWhitelist={['*']}
        source={{ html: playerPage({ base64, range, rate }) }}
        allowsInlineMediaPlayback
        mediaPlaybackRequiresUserAction={false}
        onMessage={({ nativeEvent }) => onStop(nativeEvent.data)}
        onError={fail}
        onRenderProcessGone={fail}
        onContentProcessDidTerminate={fail}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  unseen: { height: 1, opacity: 0, overflow: 'hidden', position: 'absolute', width: 1 },
});
