import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { findByName } from '../../../domain/nameSearch.js';
import { CheckRow } from './CheckRow';
import { Dialog } from './Dialog';
import { EmptyState } from './EmptyState';
import { FieldBox, FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextField } from './TextField';
import { Touchable } from './Touchable';

export function SearchSelect({ label, hint, picture, error, warning, options, value, onChange, testID }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState(null);
  const chosen = options.find((option) => option.value === value)?.label;
  const choose = (option) => {
    setQuery(null);
    onChange(option.value);
  };
  return (
    <FieldFrame {...{ label, hint, picture, error, warning }}>
      <Touchable
        testID={testID}
        aria-label={`${label}: ${chosen ?? t('common.choose')}`}
        onPress={() => setQuery('')}
      >
        <FieldBox invalid={error} paddingHorizontal={12} paddingVertical="$xs" gap="$sm">
          <Text variant="large" flex={1} tone={chosen ? 'text' : 'muted'}>
            {chosen ?? t('common.choose')}
          </Text>
          <Icon name="chevronDown" tone="muted" />
        </FieldBox>
      </Touchable>
      {query === null ? null : (
        <Dialog tall title={label} onClose={() => setQuery(null)}>
          <TextField testID="select-search" label={t('common.search')} value={query} onChange={setQuery} />
          <FlatList
            data={findByName(options, query)}
            keyExtractor={(option) => option.value}
            keyboardShouldPersistTaps="handled"
            ListEmptyComponent={<EmptyState icon="search" text={t('common.nothingFound')} />}
            renderItem={({ item }) => (
              <CheckRow
                testID={`option-${item.value}`}
                role="radio"
                label={item.label}
                value={item.value === value}
                onChange={() => choose(item)}
              />
            )}
          />
        </Dialog>
      )}
    </FieldFrame>
  );
}
