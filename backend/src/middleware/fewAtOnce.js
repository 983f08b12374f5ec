/**
 * Lets `count` requests in at a time. The others wait unread, so their bodies stay in the network's buffers
 * instead of our memory. A request whose body is still arriving after `patienceMs` gives up its place, so
 * that phones on a weak signal hold no one up.
 */
export function fewAtOnce({ count, patienceMs }) {
  const waiting = [];
  let free = count;

  function passOn() {
    if (waiting.length > 0) waiting.shift()();
    else free += 1;
  }

  return async (c, next) => {
    if (free > 0) free -= 1;
    else await new Promise((resolve) => waiting.push(resolve));

    let holdsPlace = true;
    function leave() {
      if (holdsPlace) passOn();
      holdsPlace = false;
    }
    const timer = setTimeout(() => c.env?.incoming.complete || leave(), patienceMs);
    try {
      await next();
    } finally {
      clearTimeout(timer);
      leave();
    }
  };
}
