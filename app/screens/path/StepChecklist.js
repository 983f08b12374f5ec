import { useTranslation } from 'react-i18next';
import { Badge, Card, CheckRow } from '../../components/kit';
import { Section } from './Section';
import { PAPER_NAMES_RU, russianBeside } from './signage';

export function StepChecklist({ checklist, onChange }) {
  const { t, i18n } = useTranslation();
  if (checklist.length === 0) return null;
  const checkedIds = checklist.filter(({ checked }) => checked).map(({ id }) => id);
  const missing = checklist.length - checkedIds.length;
  return (
    <Section title={t('path.sections.checklist')}>
      <Card gap="$xs">
        <Badge
          testID="checklist-missing"
          tone={missing ? 'warning' : 'brand'}
          label={
            missing
              ? t('path.checklistMissing', { missing, total: checklist.length })
              : t('path.checklistReady')
          }
        />
        {checklist.map(({ id, checked }) => (
          <CheckRow
            key={id}
            testID={`check-${id}`}
            label={t(`path.checklist.${id}`)}
            hint={russianBeside(i18n, PAPER_NAMES_RU[id])}
            value={checked}
            onChange={(isOn) =>
              onChange(isOn ? [...checkedIds, id] : checkedIds.filter((other) => other !== id))
            }
          />
        ))}
      </Card>
    </Section>
  );
}
