import { useTranslation } from 'react-i18next';
import { fillForm, FORM_NAMES } from '../../../domain/forms/index.js';
import { Card, ListRow, Text } from '../../components/kit';
import { useFormat } from '../../hooks/useFormat';
import { useGo } from '../../hooks/useGo';
import { usePaperwork } from '../../hooks/forms/usePaperwork';
import { Page } from '../../templates/Page';
import { russianBeside } from '../../i18n/russianBeside';

function badgeOf(t, { status, gaps, outdated, tooLong, notRussian, expiredPapers }, profile) {
  if (status && status !== profile.status) return { label: t('forms.otherStatus') };
  const missing = gaps.flatMap(({ rows }) => rows).length;
  if (missing) return { tone: 'warning', label: t('forms.toFill', { missing }) };
  const doubts = [outdated, tooLong, notRussian, expiredPapers].flat();
  if (doubts.length > 0) return { tone: 'warning', label: t('forms.toCheck') };
  return { tone: 'brand', label: t('forms.ready') };
}

function FormCard({ template, situation }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const form = fillForm(template, situation);
  const generatedAt = situation.drafts.find(({ id }) => id === template)?.generatedAt;
  return (
    <Card>
      <ListRow
        testID={`form-${template}`}
        icon="form"
        title={t(`forms.names.${template}`)}
        subtitleLang="ru"
        subtitle={russianBeside(i18n, form.nameRu)}
        badge={badgeOf(t, form, situation.profile)}
        onPress={() => go('Form', { template })}
      >
        <Text variant="caption">{t(`forms.filedBy.${template}`)}</Text>
        {generatedAt ? (
          <Text variant="caption" tone="muted">
            {t('forms.lastMade', { time: format.minute(generatedAt) })}
          </Text>
        ) : null}
      </ListRow>
    </Card>
  );
}

export default function FormsScreen() {
  const situation = usePaperwork();
  return (
    <Page testID="forms">
      {FORM_NAMES.map((template) => (
        <FormCard key={template} {...{ template, situation }} />
      ))}
    </Page>
  );
}
