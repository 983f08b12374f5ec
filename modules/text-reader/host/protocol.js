// The app sends {id, method, argument}. The host answers {id, result} or {id, error}, and once it has
// loaded it answers the call that nobody sent, READY.

const READY = 0;

/** The host's side. Gives the function to hand each message to. */
export function answerCalls(methods, send) {
  send({ id: READY });
  return async ({ id, method, argument }) => {
    try {
      send({ id, result: await methods[method](argument) });
    } catch (error) {
      send({ id, error: String(error) });
    }
  };
}

/**
 * The app's side. `startHost({receive, onLost})` gives `{send, stop}`. A host that is lost, or silent for
 * `patienceMs`, is stopped, and every call to it fails from then on.
 */
export function openLink(startHost, patienceMs) {
  const waiting = new Map();
  let lastId = READY;
  let closedBy = null;

  function replyTo(id, limitMs) {
    let timer;
    const reply = new Promise((resolve, reject) => {
      timer = setTimeout(() => close(new Error('The reader did not answer')), limitMs);
      waiting.set(id, { resolve, reject });
    });
    return reply.finally(() => {
      clearTimeout(timer);
      waiting.delete(id);
    });
  }

  function receive({ id, result, error }) {
    if (error) waiting.get(id)?.reject(new Error(error));
    else waiting.get(id)?.resolve(result);
  }

  function close(reason = new Error('The reader was closed')) {
    if (closedBy) return;
    closedBy = reason;
    host.stop();
    waiting.forEach(({ reject }) => reject(reason));
  }

  async function call(method, argument, limitMs = patienceMs) {
    await ready;
    if (closedBy) throw closedBy;
    lastId += 1;
    host.send({ id: lastId, method, argument });
    return replyTo(lastId, limitMs);
  }

  // A failed start reaches the caller through `closedBy`.
  const ready = replyTo(READY, patienceMs).catch(() => {});
  const host = startHost({ receive, onLost: () => close(new Error('The reader was lost')) });
  return { ready, call, close, isClosed: () => closedBy !== null };
}
