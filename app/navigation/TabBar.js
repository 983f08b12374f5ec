import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import { Icon, Row, Touchable } from '../components/kit';
import { TABS } from '../config/tabs';
import { fontFamilies } from '../theme/metrics';
import { useColors } from '../theme/useColors';

const Tab = memo(function Tab({ name, isOpen, navigate }) {
  const { t } = useTranslation();
  const tone = isOpen ? 'brand' : 'muted';
  const color = useColors()[tone];
  return (
    <Touchable
      testID={`tab-${name}`}
      role="tab"
      aria-selected={isOpen}
      style={styles.tab}
      onPress={() => navigate(name)}
    >
      <Icon name={TABS[name]} tone={tone} />
      {/* Five labels have no room to grow. */}
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, { color }]}>
        {t(`common.tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

/** Our own bar, because the stock one draws all five tabs, each with two icons, again at every tap. */
export function TabBar({ state, insets, navigation }) {
  return (
    <Row
      role="tablist"
      backgroundColor="$card"
      borderTopWidth={1}
      borderColor="$line"
      paddingBottom={insets.bottom}
    >
      {state.routeNames.map((name, index) => (
        <Tab key={name} name={name} isOpen={index === state.index} navigate={navigation.navigate} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { fontFamily: fontFamilies.regular, fontSize: 11, lineHeight: 17, maxWidth: 96 },
  tab: { alignItems: 'center', flex: 1, gap: 2, height: 57, justifyContent: 'center' },
});
