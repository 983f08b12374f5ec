import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '../../components/kit';
import { CONTROL_HEIGHT } from '../../theme/metrics';

/** `tools` are `{name, icon, onPress, disabled}`, each named by `pages.tools.<name>`. */
export function PageTools({ tools, busy }) {
  const { t } = useTranslation();
  return (
    <Row flexWrap="wrap" alignItems="flex-start" gap="$xs">
      {tools.map(({ name, icon, onPress, disabled }) => (
        <Touchable
          key={name}
          testID={`viewer-${name}`}
          style={styles.tool}
          disabled={busy || disabled}
          onPress={onPress}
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
