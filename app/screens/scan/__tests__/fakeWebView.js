import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';
import { answerCalls } from '../../../../modules/text-reader/host/protocol.js';
import { standIn } from '../../../../modules/text-reader/standIn.js';

/** What the next web views do. `methods` replace the stand-in's, and `photos` are the files that they got. */
export const engine = {
  reset: () => Object.assign(engine, { methods: {}, photos: [], started: 0, alive: 0 }),
};

/** A web view that speaks the real protocol, with the stand-in where the engine would be. */
export function WebView({ ref, onMessage, ...rest }) {
  const [page] = useState({});
  useImperativeHandle(ref, () => ({ injectJavaScript: (script) => new Function('window', script)(page) }));

  useEffect(() => {
    const uploads = {};
    const standard = {
      addChunk: ({ upload, chunk }) => void (uploads[upload] = chunk),
      rehearse() {},
      readZone: standIn.read,
      async straightenPage() {
        const { cells, ...picture } = await (await standIn.read()).straightenPage();
        return { page: picture, cells };
      },
      loadAddOn() {},
      readPrinted: async () => (await standIn.read()).readPrinted(),
    };
    const methods = Object.keys(standard).map((name) => [
      name,
      (argument) => {
        if (name === 'readZone') engine.photos.push(atob(uploads[argument.upload]));
        return (engine.methods[name] ?? standard[name])(argument);
      },
    ]);
    const post = (message) => onMessage({ nativeEvent: { data: JSON.stringify(message) } });
    page.answerCall = answerCalls(Object.fromEntries(methods), post);
    engine.started += 1;
    engine.alive += 1;
    return () => (engine.alive -= 1);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a page loads once
  }, []);

  return <View {...rest} />;
}
