import { useState } from 'react';
import { addPage, PICKING_FOR } from '../services/images/addPage';
import { pickPhotos } from '../services/images/pickPhotos';
import { useAccount } from './useAccount';

/** Adds pages to `paper` (`{type, id}`). Each is saved by itself, so one bad file costs only that file. */
export function usePageImport(paper) {
  const account = useAccount();
  const [progress, setProgress] = useState(null);
  const [failures, setFailures] = useState([]);
  const [denied, setDenied] = useState({});

  // Only a safety net, so a full disk is left for the photo itself to report.
  const notePicking = (target) => account.localValues.set(PICKING_FOR, target).catch(() => {});

  async function addFrom(source) {
    notePicking(paper);
    // A phone with no camera, or with a locked gallery, throws. The way on is the same as after a refusal.
    const photos = await pickPhotos(source).catch(() => null);
    notePicking(null);
    setDenied((before) => ({ ...before, [source]: !photos }));
    setFailures([]);
    for (const [index, photo] of (photos ?? []).entries()) {
      setProgress({ number: index + 1, total: photos.length });
      await addPage(account, paper, photo).catch(({ code }) =>
        setFailures((before) => [...before, { name: photo.name, code }]),
      );
    }
    setProgress(null);
  }

  return { addFrom, progress, failures, denied };
}
