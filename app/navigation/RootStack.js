import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, startTransition, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColors } from '../theme/useColors';
import { afterPaint } from '../utils/scheduling';
import { backgroundTasks, linking, pushedRoutes } from './features';
import { forgetAddress } from './forgetAddress';
import { ScreenHeader } from './ScreenHeader';
import { TabBarScreens } from './TabBarScreens';

const { Navigator, Screen } = createNativeStackNavigator();
const SCREEN_OPTIONS = {
  header: (props) => <ScreenHeader {...props} />,
  // From iOS 26 a drag to the right goes back from anywhere, which would beat cropping and turning a page.
  fullScreenGestureEnabled: false,
};

// Memoised, since a new setting or answer from the server would otherwise draw every navigator again.
export const RootStack = memo(function RootStack() {
  const { t } = useTranslation();
  const { page, card, line, text, brand } = useColors();
  const [isReady, setReady] = useState(false);
  useEffect(() => forgetAddress, []);
  // What follows must not hold up the first screen.
  const onReady = () => afterPaint(() => startTransition(() => setReady(true)));
  const colors = { ...DefaultTheme.colors, background: page, card, border: line, text, primary: brand };
  return (
    <NavigationContainer linking={linking} theme={{ ...DefaultTheme, colors }} onReady={onReady}>
      <Navigator screenOptions={SCREEN_OPTIONS}>
        <Screen name="Tabs" component={TabBarScreens} options={{ headerShown: false }} />
        {pushedRoutes.map(({ name, screen, titleKey }) => (
          <Screen key={name} name={name} component={screen} options={{ title: t(titleKey) }} />
        ))}
      </Navigator>
      {isReady && backgroundTasks.map((BackgroundTask, index) => <BackgroundTask key={index} />)}
    </NavigationContainer>
  );
});
