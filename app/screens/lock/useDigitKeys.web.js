import { useEffect } from 'react';
import { asciiDigits } from '../../../domain/typing.js';

/** Lets a computer's keyboard type the PIN, unless it is typing into a dialog. */
export function useDigitKeys({ onDigit, onErase }) {
  useEffect(() => {
    function onKey({ key, target }) {
      if (target.closest('[aria-modal]')) return;
      if (key === 'Backspace') onErase();
      else if (/^\d$/.test(asciiDigits(key))) onDigit(asciiDigits(key));
    }
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  });
}
