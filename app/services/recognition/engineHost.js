import { createRef, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import pdf from 'text-reader-build/pdf.zip';
import printed from 'text-reader-build/printed.zip';
import { callWebView, scriptFor } from '../../../modules/text-reader/host/webViewBridge.js';
import { MAX_SIDE } from '../../../modules/text-reader/image/limits.js';
import { encodeBase64 } from '../../utils/base64';
import { createObservable } from '../../utils/observable';
import { readBundled } from '../../utils/readBundled';
import { renderPicture } from '../images/renderPicture';

const PHOTO = { maxSide: MAX_SIDE, quality: 0.95 };
const JPEG_URI = 'data:image/jpeg;base64,';

/** A stored page is an upright JPEG already, and a long one must keep its width. */
const prepare = async ({ uri }) =>
  uri.startsWith(JPEG_URI)
    ? uri.slice(JPEG_URI.length)
    : encodeBase64((await renderPicture(uri, PHOTO)).bytes);

/** Hermes has no JIT, so on a phone the engine runs in an unseen web view. The screen must render `Stage`. */
export function createEngineHost() {
  const running = createObservable(null);
  let starts = 0;

  function start({ receive, onLost }) {
    const ref = createRef();
    const key = (starts += 1);
    let isStopped = false;
    import('text-reader-build/webViewHtml').then(({ default: html }) => {
      if (!isStopped) running.set({ key, ref, source: { html }, receive, onLost });
    }, onLost);
    return {
      send: (message) => ref.current?.injectJavaScript(scriptFor(message)),
      stop() {
        isStopped = true;
        running.set(null);
      },
    };
  }

  function Stage() {
    const view = useSyncExternalStore(running.subscribe, running.get);
    if (!view) return null;
    return (
      <View aria-hidden style={styles.unseen}>
        <WebView
          key={view.key}
          ref={view.ref}
          testID="text-reader"
          originWhitelist={['*']}
          source={view.source}
          onMessage={({ nativeEvent }) => view.receive(JSON.parse(nativeEvent.data))}
          onError={view.onLost}
          onRenderProcessGone={view.onLost}
          onContentProcessDidTerminate={view.onLost}
        />
      </View>
    );
  }

  return {
    Stage,
    start,
    prepare,
    call: async (link, method, { file, ...rest } = {}, limitMs) =>
      callWebView(link, method, { ...rest, file: file && (await encodeBase64(file)) }, limitMs),
    rehearse: (link, step) => link.call('rehearse', { step }),
    loadAddOn: async (link, name) =>
      callWebView(link, 'loadAddOn', { name, file: await readBundled({ printed, pdf }[name]) }),
  };
}

// On iOS a web view that has no size never loads.
const styles = StyleSheet.create({
  unseen: { height: 1, opacity: 0, overflow: 'hidden', position: 'absolute', width: 1 },
});
