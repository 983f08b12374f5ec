import { useEffect } from 'react';
import { useArrivingFiles } from '../../hooks/intake/useArrivingFiles';
import { useIntake } from '../../hooks/intake/useIntake';

/** Keeps papers being read whichever screen is open, and takes up after a restart. */
export function IncomingFiles() {
  const intake = useIntake();
  useEffect(() => intake?.start(), [intake]);
  useArrivingFiles();
  return intake ? <intake.Stage /> : null;
}
