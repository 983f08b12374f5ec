import { useEffect, useRef } from 'react';

export function Sound({ file, rate, onEnd, onError }) {
  const audio = useRef(null);
  useEffect(() => {
    audio.current.playbackRate = rate;
    audio.current.play().catch((error) => error.name !== 'AbortError' && onError());
  }, [file, rate, onError]);
  return <audio ref={audio} src={file} onEnded={onEnd} onError={onError} />;
}
