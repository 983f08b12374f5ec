import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { Sound } from '../../components/audio/Sound';
import { findSound } from '../../data/exam/sounds';

/** Plays one of the exam's sounds while `player` is drawn. `onStop` gets how the play ended. */
export function usePlayback(name, { startsAtOnce, onStop }) {
  const [rate, setRate] = useState(startsAtOnce ? 1 : null);
  const listener = useRef(onStop);
  useEffect(() => {
    listener.current = onStop;
  });
  const stop = useCallback((outcome) => {
    setRate(null);
    listener.current(outcome);
  }, []);
  // A web view may play on where nobody is listening.
  useEffect(() => {
    const leaving =
      rate && AppState.addEventListener('change', (state) => state !== 'active' && stop('interrupted'));
    return () => leaving?.remove();
  }, [rate, stop]);
  return {
    isPlaying: Boolean(rate),
    play: setRate,
    stop: () => setRate(null),
    player: rate ? <Sound {...findSound(name)} rate={rate} onStop={stop} /> : null,
  };
}
