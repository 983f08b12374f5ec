import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/kit';
import { TABS } from '../config/tabs';
import { fontFamilies } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import { tabRoutes } from './features';

const { Navigator, Screen } = createBottomTabNavigator();

/** In a browser the other tabs lie under the open one, where the Tab key would still reach them. */
function TabContent({ children }) {
  return (
    <View inert={!useIsFocused()} style={styles.fill}>
      {children}
    </View>
  );
}
const screenLayout = ({ children }) => <TabContent>{children}</TabContent>;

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
    // Five labels have no room to grow.
    tabBarAllowFontScaling: false,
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
    <Navigator backBehavior="history" screenOptions={optionsFor} screenLayout={screenLayout}>
      {tabRoutes.map(({ name, screen }) => (
        <Screen key={name} name={name} component={screen} />
      ))}
    </Navigator>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
