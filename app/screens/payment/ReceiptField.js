import { useTranslation } from 'react-i18next';
import { Notice, PillButton, Stack, Text } from '../../components/kit';
import { useReceiptPhoto } from '../../hooks/useReceiptPhoto';
import { ReceiptImage } from './ReceiptImage';

const SOURCE_ICONS = { camera: 'camera', gallery: 'image' };

/** It shares the form's `attempt`, so that the payment can't be saved while its photo is still being read. */
export function ReceiptField({ value, onChange, attempt, busy }) {
  const { t } = useTranslation();
  const { pick, deniedSource } = useReceiptPhoto();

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
          disabled={busy}
          onPress={() => add(source)}
        />
      ))}
    </Stack>
  );
}
