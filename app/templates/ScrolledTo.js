import { useContext, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { RevealContext } from './Revealed';

/** Scrolls its page to itself at each new `request` that has its `name`. */
export function ScrolledTo({ name, request, children }) {
  const reveal = useContext(RevealContext);
  const view = useRef(null);
  useEffect(() => {
    if (request?.name === name) reveal(view.current);
  }, [name, request, reveal]);
  return <View ref={view}>{children}</View>;
}
