import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/kit';
import { TABS } from '../config/tabs';
import { fontFamilies } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { tabRoutes } from './features';

const { Navigator, Screen } = createBottomTabNavigator();

export function TabBarScreens() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { muted } = useColors();
  const optionsFor = ({ route: { name } }) => ({
    headerShown: false,
    title: t(`common.tabs.${name}`),
    tabBarButtonTestID: `tab-${name}`,
    tabBarIcon: ({ focused }) => <Icon name={TABS[name]} tone={focused ? 'brand' : 'muted'} />,
    tabBarInactiveTintColor: muted,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontFamily: fontFamilies.regular,
      fontSize: 11,
      lineHeight: 17,
      marginHorizontal: -5,
      maxWidth: 96,
    },
    tabBarStyle: { height: 58 + bottom },
  });
  return (
    <Navigator backBehavior="history" screenOptions={optionsFor}>
      {tabRoutes.map(({ name, screen }) => (
        <Screen key={name} name={name} component={screen} />
      ))}
    </Navigator>
  );
}
