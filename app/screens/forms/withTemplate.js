import { useTranslation } from 'react-i18next';
import { FORM_NAMES } from '../../../domain/forms/index.js';
import { EmptyState, PillButton } from '../../components/kit';
import { Page } from '../../templates/Page';

/** Hands a screen its route's parameters, and answers for it when a typed address names no form. */
export function withTemplate(Screen) {
  return function TemplateRoute({ route: { params }, navigation }) {
    const { t } = useTranslation();
    if (FORM_NAMES.includes(params?.template)) return <Screen key={params.template} {...params} />;
    return (
      <Page>
        <EmptyState icon="form" text={t('forms.unknown')}>
          <PillButton label={t('forms.title')} onPress={() => navigation.replace('Forms')} />
        </EmptyState>
      </Page>
    );
  };
}
