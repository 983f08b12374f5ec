import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { COPY_WORDS } from '../../../domain/russian/copies.js';
import { Concealed, EmptyState, inLanguage, PillButton, Stack, Text } from '../../components/kit';
import { useSituation } from '../../hooks/situation/useSituation';
import { useGo } from '../../hooks/useGo';
import { useLock } from '../../hooks/lock/useLock';
import { useRecords } from '../../hooks/records/useRecords';
import { Page } from '../../templates/Page';
import { FullScreenPages } from './FullScreenPages';
import { PaperTabs, tabsOf } from './PaperTabs';
import { ShownDocument } from './ShownDocument';
import { ShownReceipts } from './ShownReceipts';

/** Only the worker can act on an empty vault, so this is in the worker's language. */
function NothingToShow() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <Page testID="show-empty">
      <EmptyState icon="documents" text={t('documents.show.empty')}>
        <PillButton label={t('documents.title')} onPress={() => go('Documents')} />
      </EmptyState>
    </Page>
  );
}

/** Whatever takes this screen away locks the app in the same frame, so no way out can be overlooked. */
function useLockOnLeaving(navigation) {
  const { lock, hasPin } = useLock();
  const isFocused = useIsFocused();
  useLayoutEffect(() => (isFocused ? lock?.lockNow : undefined), [isFocused, lock]);
  // A slow swipe back on iOS would uncover the screen beneath without leaving this one.
  useLayoutEffect(() => navigation.setOptions({ gestureEnabled: !hasPin }), [navigation, hasPin]);
}

function Papers({ tabs, situation, navigation }) {
  const [chosen, choose] = useState(null);
  const [opened, onOpen] = useState(null);
  const close = () => onOpen(null);
  useLockOnLeaving(navigation);
  useLayoutEffect(() => navigation.setOptions({ title: COPY_WORDS.title, titleLang: 'ru' }), [navigation]);
  usePreventRemove(Boolean(opened), close);
  useLayoutEffect(() => navigation.setOptions({ headerShown: !opened }), [navigation, opened]);

  const shown = tabs.find(({ name }) => name === chosen) ?? tabs[0];
  return (
    <Stack flex={1} position="relative" {...inLanguage('ru')}>
      <Concealed when={Boolean(opened)}>
        <Page
          testID="show-screen"
          header={<PaperTabs tabs={tabs} shown={shown} onChoose={choose} />}
          footer={<Text textAlign="center">{COPY_WORDS.copies}</Text>}
        >
          {shown.receipts ? (
            <ShownReceipts receipts={shown.receipts} {...{ situation, onOpen }} />
          ) : (
            <ShownDocument document={shown.document} {...{ situation, onOpen }} />
          )}
        </Page>
      </Concealed>
      {opened ? <FullScreenPages {...opened} onClose={close} /> : null}
    </Stack>
  );
}

export default function ShowDocumentsScreen({ navigation }) {
  const situation = useSituation();
  const tabs = tabsOf(situation, useRecords('page'));
  return tabs.length > 0 ? <Papers {...{ tabs, situation, navigation }} /> : <NothingToShow />;
}
