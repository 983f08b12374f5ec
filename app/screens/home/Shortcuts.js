import { useTranslation } from 'react-i18next';
import { Card, Icon, ListRow, Row, Stack, Text } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { isTextLarge } from '../../theme/typeScale';

const toDocument = (type, icon) => ({ name: type, icon, route: ['DocumentEdit', { type }] });

const MAIN_DOCUMENT = {
  patent: { name: 'pay', icon: 'wallet', route: ['Payment'] },
  visa: toDocument('visa', 'visa'),
  eaeu: toDocument('contract', 'contract'),
};

export function Shortcuts({ status }) {
  const { t } = useTranslation();
  const go = useGo();
  const shortcuts = [
    { name: 'scan', icon: 'scan', route: ['Scan'] },
    MAIN_DOCUMENT[status],
    { name: 'assistant', icon: 'chat', route: ['Assistant'] },
  ];
  if (isTextLarge()) {
    return (
      <Card>
        {shortcuts.map(({ name, route }) => (
          <ListRow
            key={name}
            testID={`quick-${name}`}
            title={t(`home.actions.${name}`)}
            onPress={() => go(...route)}
          />
        ))}
      </Card>
    );
  }
  return (
    <Row gap="$sm" alignItems="stretch">
      {shortcuts.map(({ name, icon, route }) => (
        <Stack key={name} flex={1}>
          <Card
            testID={`quick-${name}`}
            onPress={() => go(...route)}
            alignItems="center"
            paddingHorizontal="$xs"
          >
            <Icon name={icon} tone="brand" size={28} />
            <Text variant="caption" textAlign="center">
              {t(`home.actions.${name}`)}
            </Text>
          </Card>
        </Stack>
      ))}
    </Row>
  );
}
