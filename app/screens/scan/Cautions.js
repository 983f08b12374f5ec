import { useTranslation } from 'react-i18next';
import { Notice, PillButton } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';

/** What to know before confirming: about the photo, then about the document. None of it blocks. */
export function Cautions({ scan, review: { cautions, values }, profile, onRetake }) {
  const { t } = useTranslation();
  const format = useFormat();
  const texts = {
    expired: () => t('scan.cautions.expired', { day: format.day(values.expiryDate) }),
    otherCitizenship: () =>
      t('scan.cautions.otherCitizenship', {
        scanned: format.country(values.citizenship),
        profile: format.country(profile.citizenship),
      }),
    foreignCard: () => t('scan.cautions.foreignCard'),
    needsPassport: () => t('documents.warnings.needsPassport'),
  };
  return (
    <>
      {scan.problem ? (
        <Notice
          testID={`scan-problem-${scan.problem}`}
          tone="warning"
          isAlert
          title={t(`scan.problems.${scan.problem}.title`, { context: 'read' })}
          text={t(`scan.problems.${scan.problem}.text`)}
        >
          <PillButton variant="outline" icon="camera" label={t('scan.review.retake')} onPress={onRetake} />
        </Notice>
      ) : null}
      {cautions.map((name) => (
        <Notice
          key={name}
          testID={`scan-caution-${name}`}
          tone={name === 'expired' ? 'danger' : 'warning'}
          text={texts[name]()}
        />
      ))}
    </>
  );
}
