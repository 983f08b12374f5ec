import { useTranslation } from 'react-i18next';
import { EXAM_BLUEPRINT } from '../../../domain/exam/blueprint.js';
import { Card, ListRow, PillButton, Text } from '../../components/kit';
import { useFacts } from '../../hooks/useFacts';
import { useGo } from '../../hooks/useGo';
import { Page } from '../../templates/Page';

export default function ExamScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { profile } = useFacts();
  return (
    <Page title={t('common.tabs.Exam')} subtitle={t('exam.format', EXAM_BLUEPRINT)}>
      <Card>
        <Text variant="subheading">{t('exam.toPass')}</Text>
        {EXAM_BLUEPRINT.parts.map((part) => (
          <ListRow key={part.name} title={t(`exam.parts.${part.name}`)} subtitle={t('exam.passMark', part)} />
        ))}
      </Card>
      {profile.status === 'patent' ? (
        <PillButton
          testID="exam-step"
          label={t('exam.openStep')}
          onPress={() => go('PathStep', { kind: 'exam' })}
        />
      ) : null}
      <Text variant="caption" tone="muted">
        {t('exam.source', EXAM_BLUEPRINT)}
      </Text>
    </Page>
  );
}
