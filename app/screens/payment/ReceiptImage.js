import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { receiptImageIdsOf } from '../../../domain/payments/receipts.js';
import { ZoomablePage } from '../../components/gestures';
import { Dialog, Touchable } from '../../components/kit';
import { PageStage } from '../../components/pages/PageStage';
import { PageTurner } from '../../components/pages/PageTurner';
import { StoredImage } from '../../components/StoredImage';

/** A tap opens a payment's `receipt` large: each of its pages, and then the whole photo that it was cut from. */
export function ReceiptImage({ receipt, height }) {
  const { t } = useTranslation();
  const [index, setIndex] = useState(null);
  const imageIds = [...receiptImageIdsOf(receipt), receipt.receiptPhotoImageId].filter(Boolean);
  const imageId = imageIds[index];
  const turn = (step) => imageIds[index + step] && setIndex(index + step);
  const label = t('payment.receipt');
  return (
    <>
      <Touchable testID="payment-receipt" aria-label={label} onPress={() => setIndex(0)}>
        <StoredImage imageId={imageIds[0]} {...{ label, height }} borderRadius="$true" />
      </Touchable>
      {imageId ? (
        <Dialog tall title={label} onClose={() => setIndex(null)}>
          <PageStage>
            {(box) => (
              <ZoomablePage key={imageId} page={{ imageId, ...box }} {...{ box, label }} onSwipe={turn} />
            )}
          </PageStage>
          {imageIds.length > 1 ? <PageTurner index={index} total={imageIds.length} onTurn={turn} /> : null}
        </Dialog>
      ) : null}
    </>
  );
}
