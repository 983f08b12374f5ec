/** Gives `enqueue(task)`, which starts each task when the one before it has ended, well or badly. */
export function createSerialQueue() {
  let tail = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => {});
    return result;
  };
}
