import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from '../Touchable';

let clock = 0;

/** Taps the named controls in turn, each `after` some milliseconds, and returns those that were pressed. */
function pressedBy(taps) {
  const pressed = [];
  const control = (name, rest) => <Touchable testID={name} onPress={() => pressed.push(name)} {...rest} />;
  render(
    <>
      {control('done')}
      {control('undo')}
      {control('key', { isRepeatable: true })}
    </>,
  );
  for (const { name, after = 10_000, pageY = 500 } of taps) {
    clock += after;
    fireEvent.press(screen.getByTestId(name), { nativeEvent: { pageX: 180, pageY, timestamp: clock } });
  }
  return pressed;
}

test('the second half of a double tap presses nothing, whatever has come under the finger', () => {
  expect(pressedBy([{ name: 'done' }, { name: 'undo', after: 250, pageY: 510 }])).toEqual(['done']);
});

test('a later tap on the same spot, or a quick one on the next row, presses', () => {
  const taps = [{ name: 'done' }, { name: 'undo', after: 450 }, { name: 'done', after: 90, pageY: 548 }];
  expect(pressedBy(taps)).toEqual(['done', 'undo', 'done']);
});

test('a key takes taps at any speed, but not the tail of a double tap on something else', () => {
  const quick = (name) => ({ name, after: 60 });
  const taps = [{ name: 'done' }, quick('key'), { name: 'key' }, quick('key'), quick('undo')];
  expect(pressedBy(taps)).toEqual(['done', 'key', 'key']);
});
