import { useEffect, useState } from 'react';
import { Spinner } from '../components/kit';

/**
 * `onDemand(name)` is a component that shows the export `name` of the module that `importScreens` loads.
 * Not React.lazy, whose fallback stays for 300 ms on each screen even when the code is already here.
 */
export function createOnDemand(importScreens) {
  let loaded = null;
  const load = async () => (loaded = await importScreens());

  function onDemand(name, fallback = <Spinner />) {
    return function OnDemand(props) {
      const [{ screens, error }, setOutcome] = useState({ screens: loaded });
      useEffect(() => {
        if (screens) return;
        load().then(
          () => setOutcome({ screens: loaded }),
          (failure) => setOutcome({ error: failure }),
        );
      }, [screens]);
      if (error) throw error;
      const Screen = screens?.[name];
      return Screen ? <Screen {...props} /> : fallback;
    };
  }

  return { onDemand, load };
}
