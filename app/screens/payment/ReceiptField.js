import { useTranslation } from 'react-i18next';
import { Notice, PillButton, Stack, Text } from '../../components/kit';
import { useAttempt } from '../../hooks/useAttempt';
import { useReceiptPhoto } from '../../hooks/useReceiptPhoto';
import { ReceiptImage } from './ReceiptImage';

const SOURCE_ICONS = { camera: 'camera', gallery: 'image' };

export function ReceiptField({ value, onChange }) {
  const { t } = useTranslation();
  const { pick, deniedSource } = useReceiptPhoto();
  const [attempt] = useAttempt();
  const add = (source) =>
    attempt(async () => {
      const imageId = await pick(source);
      if (imageId) onChange(imageId);
    });
  return (
    <Stack gap="$sm">
      <Text variant="label">{t('payment.receipt')}</Text>
      {value ? <ReceiptImage imageId={value} height={200} /> : null}
      {deniedSource ? <Notice tone="warning" text={t(`pages.denied.${deniedSource}`)} /> : null}
      {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
        <PillButton
          key={source}
          testID={`receipt-${source}`}
          variant="outline"
          icon={icon}
          label={t(`pages.${source}`)}
          onPress={() => add(source)}
        />
      ))}
    </Stack>
  );
}
