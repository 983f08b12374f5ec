import { withSystemScreen } from '../../utils/systemScreens';

/** Opens the browser's file chooser. It gives no files if the worker cancels. */
export function chooseFiles({ accept, multiple, capture }) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    accept,
    multiple,
  });
  if (capture) input.setAttribute('capture', capture);
  document.body.append(input);
  return withSystemScreen(
    () =>
      new Promise((resolve) => {
        input.onchange = input.oncancel = () => {
          resolve([...input.files]);
          input.remove();
        };
        input.click();
      }),
  );
}
