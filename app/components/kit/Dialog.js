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

/**
 * A sheet over the screen, shown for as long as it is mounted and the app is not locked.
 *
 * Told to close while the share sheet is on top of it, iOS closes only that, and the dialog stays for good.
 * So one that `isCovered` waits under the lock, empty.
 */
export function Dialog({ title, onClose, tall, isCovered, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { isLocked, isAway } = useContext(PrivacyContext);
  if (isLocked && !isCovered) return null;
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
          opacity={isAway || isLocked ? 0 : 1}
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
            {isLocked ? null : children}
          </Stack>
        </Stack>
      </KeyboardAvoidingView>
      <Flash isOverApp />
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
