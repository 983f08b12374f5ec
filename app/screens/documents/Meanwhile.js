import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../components/kit';
import { useValueText } from '../../hooks/documents/useValueText';
import { fieldLabel } from '../../components/papers/wording';

/** What another phone did while the worker typed: to the paper as a whole (`news`), and to the `overtaken` fields. */
export function Meanwhile({ news, overtaken, stored }) {
  const { t } = useTranslation();
  const valueText = useValueText();
  const notice = (name, children) => (
    <Notice
      testID={`document-${name}-meanwhile`}
      tone="warning"
      isAlert
      text={t(`conflicts.meanwhile.${name}`)}
    >
      {children}
    </Notice>
  );
  const values = overtaken.map((field) => (
    <Text key={field.name} variant="label">
      {`${fieldLabel(t, field)}: ${valueText(field, stored[field.name])}`}
    </Text>
  ));
  return (
    <>
      {news ? notice(news) : null}
      {values.length > 0 ? notice('changed', values) : null}
    </>
  );
}
