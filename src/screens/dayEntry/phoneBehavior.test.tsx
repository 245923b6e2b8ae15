import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';

import { createOvertimeDay, createRecords } from '../../../dev/demo/recordBuilders';
import { enterText, press, renderApp } from '../../../test/renderApp';

describe('an Android sheet that is swiped down with a typed note', () => {
  const getSheetProps = () => screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props;

  async function dismissAndKeepEditing() {
    const app = await renderApp({ records: createRecords() });
    app.services.dialogs.confirm.mockResolvedValue(false);
    await press('Log today');
    await enterText('Note', 'Stocktaking');
    const { screenId, onDismissed } = getSheetProps();
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    // React Navigation logs that the native screen was removed before its route.
    const logError = jest.spyOn(console, 'error').mockImplementation();
    await act(async () => onDismissed({ nativeEvent: { dismissCount: 1 } }));
    logError.mockRestore();
    platform.restore();
    return screenId;
  }

  test('is replaced when the user keeps editing', async () => {
    const dismissedScreenId = await dismissAndKeepEditing();

    expect(getSheetProps().screenId).toMatch(/^DayEntry/);
    expect(getSheetProps().screenId).not.toBe(dismissedScreenId);
  });

  test('keeps the note', async () => {
    await dismissAndKeepEditing();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Stocktaking');
  });
});

test.each([
  { isVoiceOverOn: true, expectedDayCount: 1 },
  { isVoiceOverOn: false, expectedDayCount: 0 },
])(
  'a tap on the Undo toast text undoes only with VoiceOver: %p',
  async ({ isVoiceOverOn, expectedDayCount }) => {
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(isVoiceOverOn);
    const app = await renderApp({ records: createRecords({ days: [createOvertimeDay('2027-03-22', 3)] }) });
    await press('Log today');
    await press('Delete entry');

    await act(async () => fireEvent(screen.getByText(/deleted/i), 'touchEnd'));

    expect((await app.readRecords()).days).toHaveLength(expectedDayCount);
  },
);
