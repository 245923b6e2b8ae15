import { Alert } from 'react-native';

import { nativeDialogs } from './nativeDialogs';

function openDialog(isDestructive = false) {
  const alert = jest.spyOn(Alert, 'alert').mockClear();
  const request = { title: 'Title', message: 'Message', confirmLabel: 'Yes', cancelLabel: 'No' };
  const result = nativeDialogs.confirm({ ...request, isDestructive });
  const [, , buttons, options] = alert.mock.calls[0];
  return { result, options, findButton: (label) => buttons.find((button) => button.text === label) };
}

test.each([
  ['Yes', true],
  ['No', false],
])('the %s button resolves to %s', async (label, expected) => {
  const { result, findButton } = openDialog();

  findButton(label).onPress();

  expect(await result).toBe(expected);
});

test('a dismissal on Android resolves to false', async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBe(false);
});

test('styles the confirm button of a destructive request', () => {
  expect(openDialog(true).findButton('Yes').style).toBe('destructive');
});
