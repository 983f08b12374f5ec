import { useEffect, useRef, useState } from 'react';
import { parseMrz } from '../../../domain/passport/index.js';
import { withPrintedZone } from '../../../domain/passport/printed/index.js';
import { refusalOf } from '../../../domain/scan/index.js';
import { createEngineHost } from '../../services/recognition/engineHost';
import { createRecognizer } from '../../services/recognition/recognizer';
import { useToday } from '../situation/useToday';

function createReader() {
  const host = createEngineHost();
  return { Stage: host.Stage, recognizer: createRecognizer(host) };
}

/**
 * Reads photos of a passport, and saves nothing. After a photo there is either a `refusal`, the reason
 * that it gave nothing, or a `scan`: `{parsed, problem, straightening, page, print}`. The zone comes
 * first. `page` is undefined until it is straightened and null if that fails, and `print` goes from
 * `reading` to `read` or `failed`. The screen must render `Stage`.
 */
export function usePassportScan() {
  const today = useToday();
  const [{ Stage, recognizer }] = useState(createReader);
  const [outcome, setOutcome] = useState({});
  const latest = useRef(null);

  useEffect(() => {
    recognizer.warmUp();
    return recognizer.close;
  }, [recognizer]);

  async function followUp(zone, { parsed, straightening }) {
    const amend = (change) =>
      latest.current === zone && setOutcome(({ scan }) => ({ scan: { ...scan, ...change } }));
    try {
      const page = await straightening;
      amend({ page });
      if (latest.current !== zone) return;
      amend({ parsed: withPrintedZone(parsed, await zone.readPrinted(), { today }), print: 'read' });
    } catch {
      amend({ print: 'failed' });
    }
  }

  async function scanWith(read) {
    try {
      const zone = await read();
      const parsed = zone.lines && parseMrz(zone.lines, { today, confidences: zone.confidences });
      const refusal = refusalOf(parsed, zone.problem);
      if (refusal) return setOutcome({ refusal });

      const straightening = zone.straightenPage().catch(() => null);
      const scan = { parsed, problem: zone.problem, straightening, print: 'reading' };
      latest.current = zone;
      setOutcome({ scan });
      followUp(zone, scan);
    } catch ({ code }) {
      setOutcome({ refusal: code === 'unreadableImage' ? code : 'readerFailed' });
    }
  }

  return {
    ...outcome,
    Stage,
    scanPhoto: (photo) => scanWith(() => recognizer.read(photo).finally(() => photo.release())),
    /** For the demo's own button. A photo is never given to the stand-in. */
    scanSample: () =>
      scanWith(async () => (await import('../../../modules/text-reader/standIn.js')).standIn.read()),
    startOver() {
      latest.current = null;
      setOutcome({});
      recognizer.warmUp();
    },
  };
}
