import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CHANGES, changeSchema, changesOffered } from '../../../domain/events/changes.js';
import { Card, PillButton } from '../../components/kit';
import { useGo } from '../../hooks/useGo';
import { useLikelyDay } from '../../hooks/situation/useLikelyDay';
import { useSaveEdits } from '../../hooks/records/useSaveEdits';
import { useSituation } from '../../hooks/situation/useSituation';
import { Page } from '../../templates/Page';
import { ChangeField } from './ChangeField';
import { ChangesScreen } from './ChangesScreen';
import { Consequences } from './Consequences';

function ChangeForm({ name, day, situation }) {
  const { t } = useTranslation();
  const go = useGo();
  const isLikely = useLikelyDay();
  const [saveEdits, busy] = useSaveEdits();
  // Saving changes what would be asked, and the form must not change as it leaves.
  const [fieldNames] = useState(() => Object.keys(CHANGES[name].fields(situation)));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(changeSchema(name, situation)),
    defaultValues: {
      day: day ?? situation.today,
      region: situation.profile.region,
      toHotel: false,
      isHeld: false,
    },
  });
  const save = handleSubmit(async (values) => {
    if (!(await isLikely(values.day, values.exitDate))) return;
    if (await saveEdits(CHANGES[name].edits(situation, values))) go('Home');
  });
  return (
    <Page
      testID="change-form"
      title={t(`changes.names.${name}`)}
      footer={<PillButton testID="change-save" label={t('common.save')} busy={busy} onPress={save} />}
    >
      <Card gap="$md">
        {fieldNames.map((field) => (
          <ChangeField key={field} change={name} name={field} {...{ control, situation }} />
        ))}
      </Card>
      {formState.isSubmitting ? null : <Consequences {...{ name, control, situation }} />}
      {fieldNames.includes('exitDate') ? (
        <PillButton
          testID="change-mistake"
          variant="ghost"
          label={t('changes.entryMistake')}
          onPress={() => go('Settings', { section: 'profile' })}
        />
      ) : null}
    </Page>
  );
}

/** One change, by its `name`. An old link to one that no longer applies gets the list. */
export function ChangeScreen({ route }) {
  const situation = useSituation();
  const { name, day } = route.params ?? {};
  if (!changesOffered(situation).includes(name)) return <ChangesScreen />;
  return <ChangeForm key={name} {...{ name, day, situation }} />;
}
