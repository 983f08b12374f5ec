import { useTranslation } from 'react-i18next';
import { Icon, Row, Text, Touchable } from '../components/kit';
import { useRecoveryCode } from '../hooks/account/useRecoveryCode';
import { useGo } from '../hooks/useGo';
import { useSession } from '../hooks/account/useSession';
import { CONTROL_HEIGHT } from '../theme/metrics';

/** Stays above the tabs for as long as a lost phone or a forgotten password would cost the worker everything. */
export function AccountPrompt() {
  const { t } = useTranslation();
  const go = useGo();
  const { user } = useSession();
  const { code, isOwed, show } = useRecoveryCode();
  const need = (user?.isLocal && 'connect') || (code && 'writeDown') || (isOwed && 'recovery');
  if (!need) return null;
  return (
    <Touchable
      testID={`account-prompt-${need}`}
      onPress={code ? show : () => go('Settings', { dialog: need })}
    >
      <Row
        minHeight={CONTROL_HEIGHT}
        gap="$sm"
        paddingHorizontal="$md"
        paddingVertical="$xs"
        backgroundColor="$warningTint"
      >
        <Icon name={need === 'connect' ? 'cloud' : 'key'} tone="warning" size={20} />
        <Text variant="compact" tone="warning" flex={1}>
          {t(`settings.prompts.${need}`)}
        </Text>
        <Icon name="chevronRight" tone="warning" size={20} />
      </Row>
    </Touchable>
  );
}
