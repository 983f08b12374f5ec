import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Stack, Touchable } from '../../components/kit';
import { StoredImage } from '../../components/StoredImage';
import { ZoomablePage } from '../pages/ZoomablePage';

/** A tap opens it large, to zoom. */
export function ReceiptImage({ imageId, height }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const [box, setBox] = useState(null);
  const label = t('payment.receipt');
  return (
    <>
      <Touchable testID="payment-receipt" aria-label={label} onPress={() => setOpen(true)}>
        <StoredImage {...{ imageId, label, height }} borderRadius="$true" />
      </Touchable>
      {isOpen ? (
        <Dialog tall title={label} onClose={() => setOpen(false)}>
          <Stack flex={1} overflow="hidden" onLayout={({ nativeEvent }) => setBox(nativeEvent.layout)}>
            {box ? <ZoomablePage page={{ imageId, ...box }} {...{ box, label }} onSwipe={() => {}} /> : null}
          </Stack>
        </Dialog>
      ) : null}
    </>
  );
}
