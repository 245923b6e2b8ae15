import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTextBoxes, openPayslipCheck } from '../../../../test/payslipSteps';
import { press } from '../../../../test/renderApp';

async function openCamera() {
  const app = await openPayslipCheck();
  await press(/^Take a photo/);
  return app.services;
}

test('links to the system settings when the permission is denied', async () => {
  const { services } = await openPayslipCheck();
  services.camera.permission = 'denied';
  await press(/^Take a photo/);

  await press('Open phone settings');

  expect(services.camera.openSettings).toHaveBeenCalled();
});

test('switches the torch on', async () => {
  await openCamera();

  await press('Turn the torch on');

  expect(screen.getByText('torch on')).toBeOnTheScreen();
});

test('reads the photo and then deletes it', async () => {
  const { files, textRecognizer } = await openCamera();
  textRecognizer.recognizeText.mockResolvedValue(createTextBoxes());
  await press('Take the photo');

  await press('Use photo');

  expect(await screen.findByLabelText('Net take-home')).toHaveDisplayValue('54,815.73');
  expect(files.contentByUri.size).toBe(0);
});

test.each(['Retake', 'Back'])('deletes the photo on %s', async (button) => {
  const { files } = await openCamera();
  await press('Take the photo');
  expect(files.contentByUri.size).toBe(1);

  await press(button);

  expect(files.contentByUri.size).toBe(0);
});

test('deletes a photo whose capture ends after the screen is left', async () => {
  const { files } = await openCamera();
  const uri = await files.writeTemporaryFile('photo.jpg', 'photo');
  let finishCapture;
  jest
    .spyOn(files, 'writeTemporaryFile')
    .mockReturnValue(new Promise((resolve) => (finishCapture = resolve)));
  fireEvent.press(screen.getByRole('button', { name: 'Take the photo' }));
  await press('Back');

  await act(async () => finishCapture(uri));

  expect(files.contentByUri.size).toBe(0);
});
