import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isOtherDocument } from '../../../domain/documents/index.js';

function routeOf({ source, subject, documentType, refId, daysLeft }) {
  if (source === 'step') return ['PathStep', { kind: subject }];
  if (subject === 'lastPermittedDay') return ['Stay', undefined];
  // After a lapse the worker needs the step's advice before paying.
  if (source === 'patentPayment' && daysLeft < 0) return ['PathStep', { kind: 'patent' }];
  if (source === 'patentPayment') return ['Payment', undefined];
  if (documentType === 'registration') return ['PathStep', { kind: 'registration' }];
  if (documentType === 'patent') return ['PathStep', { kind: daysLeft < 0 ? 'patent' : 'patentReissue' }];
  const id = isOtherDocument({ type: documentType }) ? { id: refId } : {};
  return documentType ? ['DocumentEdit', { type: documentType, ...id }] : ['Path', undefined];
}

/** What a deadline is called, and the screen where the worker deals with it. */
export function useDeadlineLink() {
  const { t } = useTranslation();
  return useMemo(
    () => ({ titleOf: ({ source, subject }) => t(`path.subjects.${source}.${subject}`), routeOf }),
    [t],
  );
}
