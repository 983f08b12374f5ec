import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useHandedSheet } from '../../hooks/intake/useHandedSheet';
import { usePassportScan } from '../../hooks/scan/usePassportScan';
import { Confirmation } from './Confirmation';
import { PassportCamera } from './PassportCamera';

export default function ScanScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { Stage, scan, refusal, scanPhoto, scanSample, startOver } = usePassportScan();
  const dropSheet = useHandedSheet(route.params?.sheetId, scanPhoto);
  const title = t(scan ? 'scan.review.title' : 'scan.title');
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <>
      <Stage />
      {scan ? (
        <Confirmation scan={scan} onRetake={startOver} onSaved={dropSheet} />
      ) : (
        <PassportCamera
          refusal={refusal}
          onPhoto={scanPhoto}
          onSample={scanSample}
          // Back to the editor if the scan was opened from it, and on to it if not.
          onType={() => navigation.popTo('DocumentEdit', { type: 'passport' })}
        />
      )}
    </>
  );
}
