/** Every call shares one run of the async `task`. Only a run that failed is made again. */
export function onceSuccessfully(task) {
  let run = null;
  return () =>
    (run ??= task().catch((error) => {
      run = null;
      throw error;
    }));
}
