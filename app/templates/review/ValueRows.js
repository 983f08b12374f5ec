import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isUnfinished } from '../../../domain/intake/sheets.js';
import { Icon, PillButton, Row, Stack, Text, Touchable } from '../../components/kit';
import { fieldLabel } from '../../components/papers/wording';
import { useValueText } from '../../hooks/documents/useValueText';
import { CONTROL_HEIGHT } from '../../theme/metrics';
import { Strip } from './Strip';
import { ValueDialog } from './ValueDialog';

function ValueRow({ row: { field, value, source, offer, problem, warning }, onOpen, onType }) {
  const { t } = useTranslation();
  const valueText = useValueText();
  const { name } = field;
  const isEmpty = value === '';
  return (
    <Stack borderTopWidth={1} borderColor="$line" paddingVertical={6} gap="$xs">
      <Touchable testID={`value-row-${name}`} onPress={onOpen}>
        <Row minHeight={CONTROL_HEIGHT} gap="$sm">
          <Stack flex={1}>
            <Text variant="caption" tone="muted">
              {fieldLabel(t, field)}
            </Text>
            <Row flexWrap="wrap" justifyContent="space-between" columnGap="$sm" rowGap={2}>
              <Text
                testID={`${isEmpty ? 'unread' : 'value'}-${name}`}
                variant="label"
                tone={problem ? 'danger' : isEmpty ? 'warning' : 'text'}
              >
                {isEmpty ? t('intake.fillIn') : problem ? value : valueText(field, value)}
              </Text>
              {source?.box && !isUnfinished(source.sheet) ? (
                <Strip testID={`strip-${name}`} source={source} />
              ) : null}
            </Row>
            {problem || warning ? (
              <Text variant="caption" tone={problem ? 'danger' : 'warning'}>
                {t(problem ? `documents.errors.${problem}` : `documents.warnings.${warning}`)}
              </Text>
            ) : null}
          </Stack>
          <Icon name="edit" tone={isEmpty ? 'warning' : 'muted'} size={18} />
        </Row>
      </Touchable>
      {offer ? (
        <PillButton
          testID={`offer-${name}`}
          variant="outline"
          label={t('scan.review.use', { value: valueText(field, offer) })}
          onPress={() => onType({ [name]: String(offer) })}
        />
      ) : null}
    </Stack>
  );
}

/** Rows, each value beside its strip. A tap opens it for typing, under the `sheets`. `onType` gets `{name: text}`. */
export function ValueRows({ type, rows, sheets, onType }) {
  const [openName, setOpenName] = useState(null);
  return (
    <Stack>
      {rows.map((row) => (
        <ValueRow key={row.field.name} {...{ row, onType }} onOpen={() => setOpenName(row.field.name)} />
      ))}
      {rows.some(({ field }) => field.name === openName) ? (
        <ValueDialog name={openName} {...{ type, rows, sheets, onType }} onOpen={setOpenName} />
      ) : null}
    </Stack>
  );
}
