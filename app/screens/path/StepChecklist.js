import { useTranslation } from 'react-i18next';
import { Badge, Card, CheckRow } from '../../components/kit';
import { Section } from './Section';
import { PAPER_NAMES_RU, russianBeside } from './signage';

export function StepChecklist({ checklist, onChange }) {
  const { t, i18n } = useTranslation();
  if (checklist.length === 0) return null;
  const tickedIds = checklist.filter(({ ticked }) => ticked).map(({ id }) => id);
  const missing = checklist.filter(({ checked }) => !checked).length;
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
        {checklist.map(({ id, checked, inVault }) => (
          <CheckRow
            key={id}
            testID={`check-${id}`}
            label={t(`path.checklist.${id}`)}
            hint={[russianBeside(i18n, PAPER_NAMES_RU[id]), inVault && t('path.checklistInVault')]
              .filter(Boolean)
              .join('\n')}
            disabled={inVault}
            value={checked}
            onChange={(isOn) =>
              onChange(isOn ? [...tickedIds, id] : tickedIds.filter((other) => other !== id))
            }
          />
        ))}
      </Card>
    </Section>
  );
}
