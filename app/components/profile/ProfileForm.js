import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { statusFitsCitizenship } from '../../../domain/path/index.js';
import { Card, CheckRow, ChoiceField, DateField, Notice, PillButton, SearchSelect, Stack } from '../kit';
import { useSituation } from '../../hooks/situation/useSituation';
import { useFormat } from '../../hooks/useFormat';
import { useLikelyDay } from '../../hooks/situation/useLikelyDay';
import { useReference } from '../../hooks/situation/useReference';
import { useSettings } from '../../hooks/account/useSettings';
import { FormField } from './FormField';
import { formValuesOf, needsPermit, profileBody, profileFormSchema } from './profileValues';

const STATUSES = ['patent', 'visa', 'eaeu'];

/** A warning only: a residence permit or a second citizenship can make any pairing right. */
function StatusWarning({ status, citizenship }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reference = useReference();
  const fits = (candidate) => statusFitsCitizenship(candidate, citizenship, reference);
  if (!status || !citizenship || fits(status)) return null;
  return (
    <Notice
      testID="profile-status-warning"
      tone="warning"
      title={t('onboarding.profile.misfitTitle')}
      text={t('onboarding.profile.misfit', {
        country: format.country(citizenship),
        usual: t(`common.statuses.${STATUSES.find(fits)}`),
      })}
    />
  );
}

/** The questions that the path is built from. `onSubmit` gets the whole next profile body. */
export function ProfileForm({ profile, onSubmit, submitLabel }) {
  const { t } = useTranslation();
  const { countryOptions, regionOptions } = useFormat();
  const [settings] = useSettings();
  const situation = useSituation();
  const isLikely = useLikelyDay();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(profileFormSchema(situation)),
    // An edit synced from another phone fills the fields that were not touched here.
    values: formValuesOf(profile),
    resetOptions: { keepDirtyValues: true },
  });
  const [status, citizenship] = useWatch({ control, name: ['status', 'citizenship'] });
  const question = (name) => ({
    control,
    name,
    testID: `profile-${name}`,
    label: t(`onboarding.profile.${name}`),
  });
  const statusOptions = STATUSES.map((value) => ({
    value,
    label: t(`common.statuses.${value}`),
    hint: t(`onboarding.profile.statusHints.${value}`),
  }));

  async function submit(values) {
    const isConfirmed = values.entryDate === profile?.entryDate || (await isLikely(values.entryDate));
    if (isConfirmed) await onSubmit(profileBody({ profile, values, settings }));
  }

  return (
    <Stack gap="$md">
      <Card>
        <FormField as={ChoiceField} {...question('status')} options={statusOptions} />
      </Card>
      <Card>
        <Stack gap="$md">
          <FormField as={SearchSelect} {...question('citizenship')} options={countryOptions} />
          <StatusWarning status={status} citizenship={citizenship} />
          <FormField as={SearchSelect} {...question('region')} options={regionOptions} />
          <FormField as={DateField} {...question('entryDate')} hint={t('onboarding.profile.entryDateHint')} />
          {needsPermit(status) && (
            <FormField
              as={CheckRow}
              {...question('holdsPermit')}
              hint={t('onboarding.profile.holdsPermitHint')}
            />
          )}
        </Stack>
      </Card>
      {Object.keys(formState.errors).length > 0 && (
        <Notice tone="danger" text={t('onboarding.profile.checkAnswers')} />
      )}
      <PillButton
        testID="profile-submit"
        label={submitLabel}
        busy={formState.isSubmitting}
        onPress={handleSubmit(submit)}
      />
    </Stack>
  );
}
