import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Text, Touchable } from '../../components/kit';

const MODES = ['signUp', 'signIn'];

/** Two tabs over the account form: a new account, or an existing one. */
export function ModeSwitch({ mode, onChange }) {
  const { t } = useTranslation();
  return (
    <Row role="tablist" alignItems="stretch">
      {MODES.map((option) => (
        <Touchable
          key={option}
          testID={`auth-mode-${option}`}
          role="tab"
          aria-selected={option === mode}
          style={styles.tab}
          onPress={() => onChange(option)}
        >
          <Stack
            flexGrow={1}
            minHeight={48}
            padding="$xs"
            justifyContent="center"
            borderBottomWidth={3}
            borderBottomColor={option === mode ? '$brand' : '$line'}
          >
            <Text variant="label" tone={option === mode ? 'brand' : 'muted'} textAlign="center">
              {t(`onboarding.account.${option}.tab`)}
            </Text>
          </Stack>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tab: { flex: 1 } });
