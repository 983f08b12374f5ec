import { useTranslation } from 'react-i18next';
import { CHECKLIST_ITEMS } from '../../../domain/path/checklists.js';
import { Badge, Card, CheckRow, FoldingSection, Text } from '../../components/kit';
import { russianBeside } from '../../i18n/russianBeside';
import { Section } from '../../components/Section';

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
            hint={[russianBeside(i18n, CHECKLIST_ITEMS[id].nameRu), inVault && t('path.checklistInVault')]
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
      {checklist.some(({ id, checked }) => id === 'passportTranslation' && !checked) ? (
        <FoldingSection testID="step-translation" title={t('path.translation.title')}>
          <Text>{t('path.translation.text')}</Text>
        </FoldingSection>
      ) : null}
    </Section>
  );
}
