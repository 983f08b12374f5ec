import { useEffect, useState } from 'react';

async function fetchSound(file, offset, length) {
  const pack = await (await fetch(file)).blob();
  return URL.createObjectURL(pack.slice(offset, offset + (length ?? pack.size), 'audio/mpeg'));
}

export function Sound({ file, range: [offset, length] = [0], rate, onStop }) {
  const [url, setUrl] = useState(null);
  useEffect(() => {
    const fetching = fetchSound(file, offset, length);
    fetching.then(setUrl, () => onStop('failed'));
    return () => void fetching.then(URL.revokeObjectURL, () => {});
  }, [file, offset, length, onStop]);
  if (!url) return null;

  function start({ target: audio }) {
    audio.playbackRate = rate;
    audio.play().catch((error) => error.name !== 'AbortError' && onStop('failed'));
  }
  return (
    <audio
      src={url}
      onLoadStart={start}
      onPause={({ target }) => target.ended || onStop('interrupted')}
      onEnded={() => onStop('ended')}
      onError={() => onStop('failed')}
    />
  );
}
