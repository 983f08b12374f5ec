import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { JOB_PARTS } from '../../../domain/cv/index.js';
import { MAX_JOBS } from '../../../domain/cv/records.js';
import { MAX_TEXT_LENGTH } from '../../../domain/documents/specs.js';
import { Card, IconButton, PillButton, Row, Text, TextField } from '../../components/kit';
import { useConfirm } from '../../hooks/useConfirm';

const NEW_JOB = { trade: '', employer: '', period: '' };

function JobCard({ job, number, onChange, onRemove }) {
  const { t } = useTranslation();
  const title = t('cv.job', { number });
  return (
    <Card gap="$md">
      <Row>
        <Text variant="label" flex={1}>
          {title}
        </Text>
        <IconButton
          testID={`job-${number}-remove`}
          icon="trash"
          label={`${t('common.delete')}: ${title}`}
          onPress={onRemove}
        />
      </Row>
      {JOB_PARTS.map((part) => (
        <TextField
          key={part}
          testID={`job-${number}-${part}`}
          label={t(`cv.jobParts.${part}`)}
          placeholder={part === 'period' ? '2021 – 2024' : undefined}
          maxLength={MAX_TEXT_LENGTH}
          value={job[part]}
          onChange={(text) => onChange({ ...job, [part]: text })}
        />
      ))}
    </Card>
  );
}

export function JobList({ startingJobs, onChange }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [jobs, setJobs] = useState(startingJobs);

  function change(next) {
    setJobs(next);
    onChange(next);
  }

  async function remove(index) {
    const isBlank = JOB_PARTS.every((part) => !jobs[index][part]);
    const question = { title: t('cv.removeJob'), confirmLabel: t('common.delete'), danger: true };
    if (isBlank || (await confirm(question))) change(jobs.filter((_, other) => other !== index));
  }

  return (
    <>
      <Text variant="subheading">{t('cv.headings.experience')}</Text>
      {jobs.map((job, index) => (
        <JobCard
          key={index}
          job={job}
          number={index + 1}
          onChange={(edited) => change(jobs.map((old, other) => (other === index ? edited : old)))}
          onRemove={() => remove(index)}
        />
      ))}
      {jobs.length < MAX_JOBS ? (
        <PillButton
          testID="job-add"
          variant="outline"
          icon="plus"
          label={t('cv.addJob')}
          onPress={() => change([...jobs, NEW_JOB])}
        />
      ) : null}
    </>
  );
}
