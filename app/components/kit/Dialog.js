import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH } from '../../theme/metrics';
import { PrivacyContext } from './Concealed';
import { IconButton } from './FieldFrame';
import { Flash } from './Flash';
import { Row, Stack } from './layout';
import { Text } from './Text';

/** A sheet over the screen, shown for as long as it is mounted and the app is not locked. */
export function Dialog({ title, onClose, tall, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLocked, isAway } = useContext(PrivacyContext);
  if (isLocked) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Stack
          flex={1}
          opacity={isAway ? 0 : 1}
          backgroundColor="$scrim"
          justifyContent="flex-end"
          alignItems="center"
          paddingTop={insets.top + 24}
        >
          <Stack
            flexGrow={tall ? 1 : 0}
            flexShrink={1}
            width="100%"
            maxWidth={COLUMN_WIDTH}
            backgroundColor="$card"
            borderTopLeftRadius="$panel"
            borderTopRightRadius="$panel"
            padding="$md"
            paddingBottom={insets.bottom + 16}
            gap={12}
          >
            <Row>
              <Text variant="subheading" flex={1}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
            {children}
          </Stack>
        </Stack>
      </KeyboardAvoidingView>
      <Flash inDialog />
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
