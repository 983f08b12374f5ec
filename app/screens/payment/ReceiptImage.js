import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Touchable } from '../../components/kit';
import { PageStage } from '../../components/pages/PageStage';
import { ZoomablePage } from '../../components/gestures';
import { StoredImage } from '../../components/StoredImage';

/** A tap opens it large, to zoom. */
export function ReceiptImage({ imageId, height }) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const label = t('payment.receipt');
  return (
    <>
      <Touchable testID="payment-receipt" aria-label={label} onPress={() => setOpen(true)}>
        <StoredImage {...{ imageId, label, height }} borderRadius="$true" />
      </Touchable>
      {isOpen ? (
        <Dialog tall title={label} onClose={() => setOpen(false)}>
          <PageStage>{(box) => <ZoomablePage page={{ imageId, ...box }} {...{ box, label }} />}</PageStage>
        </Dialog>
      ) : null}
    </>
  );
}
