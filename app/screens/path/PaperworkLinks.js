import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/kit';
import { useGo } from '../../hooks/useGo';

const FORM_OF_STEP = { registration: 'arrival', patent: 'patent', workPermit: 'workPermit' };

/** The form and the photo that a step needs, where the app can make them. */
export function PaperworkLinks({ kind, checklist }) {
  const { t } = useTranslation();
  const go = useGo();
  const template = FORM_OF_STEP[kind];
  return (
    <>
      {template ? (
        <ListRow
          testID="step-form"
          icon="form"
          title={t(`forms.names.${template}`)}
          onPress={() => go('Form', { template })}
        />
      ) : null}
      {checklist.some(({ id }) => id === 'photo') ? (
        <ListRow testID="step-photo" icon="portrait" title={t('photo.title')} onPress={() => go('Photo')} />
      ) : null}
    </>
  );
}
