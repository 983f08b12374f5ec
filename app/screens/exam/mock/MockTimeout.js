import { useEffect, useRef } from 'react';
import { useRunningMock, useSecondsLeft } from './useRunningMock';

/** Hands in a mock whose time is up, whichever screen is open, and clears one that is already handed in. */
export function MockTimeout() {
  const { mock, finish } = useRunningMock();
  const isOver = !useSecondsLeft(mock);
  const handedIn = useRef(false);
  useEffect(() => {
    if (!isOver || handedIn.current) return;
    handedIn.current = true;
    finish();
  }, [isOver, finish]);
  return null;
}
