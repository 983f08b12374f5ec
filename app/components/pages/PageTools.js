import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Row, Stack, Text, Touchable } from '../kit';
import { CONTROL_HEIGHT } from '../../theme/metrics';

/** The bar under a PageStage. */
export function ToolBar(props) {
  const insets = useSafeAreaInsets();
  return (
    <Stack backgroundColor="$card" padding="$sm" paddingBottom={insets.bottom + 8} gap="$xs" {...props} />
  );
}

/** `tools` are `{name, icon, onPress, disabled}`, each named by `pages.tools.<name>` and run by `attempt`. */
export function PageTools({ tools, attempt, busy }) {
  const { t } = useTranslation();
  return (
    <Row flexWrap="wrap" alignItems="flex-start" gap="$xs">
      {tools.map(({ name, icon, onPress, disabled }) => (
        <Touchable
          key={name}
          testID={`viewer-${name}`}
          style={styles.tool}
          disabled={busy || disabled}
          onPress={() => attempt(onPress)}
        >
          <Stack alignItems="center" gap={2} paddingVertical="$xs">
            <Icon name={icon} tone={name === 'delete' ? 'danger' : 'brand'} />
            <Text variant="compact" textAlign="center">
              {t(`pages.tools.${name}`)}
            </Text>
          </Stack>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tool: { flexGrow: 1, minWidth: CONTROL_HEIGHT } });
