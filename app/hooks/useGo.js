import { NavigationContainerRefContext } from '@react-navigation/native';
import { useCallback, useContext } from 'react';
import { TABS } from '../config/tabs';

/** Opens any route by name, a tab or a pushed screen, from anywhere inside the navigation container. */
export function useGo() {
  const navigation = useContext(NavigationContainerRefContext);
  return useCallback(
    (name, params) => {
      if (name in TABS) navigation.navigate('Tabs', { screen: name, params }, { pop: true });
      else navigation.navigate(name, params);
    },
    [navigation],
  );
}
