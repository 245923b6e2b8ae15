import { RADII } from '../../theme/tokens';
import type { Sheets } from './sheets';

export const nativeSheets: Sheets = {
  screenOptions: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetGrabberVisible: true,
    sheetCornerRadius: RADII.sheet,
  },
};
