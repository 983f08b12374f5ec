import { useTranslation } from 'react-i18next';
import { Notice, PillButton } from '../../components/kit';
import { useGo } from '../../hooks/useGo';

/** One prompt for each document that lacks something, with the way to its first empty field. */
export function MissingValues({ missing }) {
  const { t } = useTranslation();
  const go = useGo();
  return [...new Set(missing.map(({ type }) => type))].map((type) => {
    const gaps = missing.filter((gap) => gap.type === type);
    const values = gaps.map(({ name }) => t(`checks.values.${name}`)).join(', ');
    const route = type === 'profile' ? ['Settings'] : ['DocumentEdit', { type, focus: gaps[0].field }];
    return (
      <Notice key={type} tone="warning" text={t('checks.missing', { values })}>
        <PillButton
          testID={`check-fill-${type}`}
          variant="outline"
          icon="edit"
          label={t(`checks.fill.${type}`)}
          onPress={() => go(...route)}
        />
      </Notice>
    );
  });
}
