import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/kit';
import { useGo } from '../../hooks/useGo';

const change = (name) => [`changes.names.${name}`, 'Change', { name }];

const CHIPS = {
  path: ['common.tabs.Path', 'Path'],
  documents: ['common.tabs.Documents', 'Documents'],
  exam: ['common.tabs.Exam', 'Exam'],
  show: ['documents.show.open', 'ShowDocuments'],
  stay: ['stay.title', 'Stay'],
  share: ['share.title', 'Share'],
  forms: ['forms.title', 'Forms'],
  payment: ['payment.title', 'Payment'],
  checks: ['checks.title', 'Checks'],
  help: ['assistant.help', 'Help'],
  changes: ['changes.title', 'Changes'],
  moved: change('moved'),
  lostJob: change('lostJob'),
  lostPaper: change('lostPaper'),
  newPassport: change('newPassport'),
};

/** The screens where an answer can be acted on, the main one first. Given a `step`, the Path opens at it. */
export function Chips({ chips, step }) {
  const { t } = useTranslation();
  const go = useGo();
  // A newer server may know chips that this app has no screen for.
  return chips
    .filter((chip) => chip in CHIPS)
    .map((chip, index) => {
      const [textKey, ...route] =
        chip === 'path' && step ? ['home.openStep', 'PathStep', { kind: step }] : CHIPS[chip];
      return (
        <PillButton
          key={chip}
          testID={`chip-${chip}`}
          variant={index ? 'outline' : 'primary'}
          label={t(textKey)}
          onPress={() => go(...route)}
        />
      );
    });
}
