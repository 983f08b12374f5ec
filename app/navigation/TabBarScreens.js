import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AccountPrompt } from './AccountPrompt';
import { tabRoutes } from './features';
import { TabBar } from './TabBar';

const { Navigator, Screen } = createBottomTabNavigator();

/** In a browser the other tabs lie under the open one, where they would be drawn, and reached by the Tab key. */
function TabContent({ children }) {
  const isCovered = !useIsFocused();
  return (
    <View inert={isCovered} style={[styles.fill, isCovered && styles.covered]}>
      {children}
    </View>
  );
}
const screenLayout = ({ children }) => <TabContent>{children}</TabContent>;
const tabBar = (props) => (
  <>
    <AccountPrompt />
    <TabBar {...props} />
  </>
);

export function TabBarScreens() {
  const { t } = useTranslation();
  return (
    <Navigator backBehavior="history" screenOptions={{ headerShown: false }} {...{ screenLayout, tabBar }}>
      {tabRoutes.map(({ name, screen }) => (
        <Screen key={name} name={name} component={screen} options={{ title: t(`common.tabs.${name}`) }} />
      ))}
    </Navigator>
  );
}

const styles = StyleSheet.create({
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
  fill: { flex: 1 },
});
