import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Sheets } from '../../src/services/sheets/sheets';
import { createStyles } from '../../src/theme/theme';
import { RADII } from '../../src/theme/tokens';

function SheetFrame({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
      <div data-testid="sheet-backdrop" style={{ flex: 1 }} onClick={() => navigation.goBack()} />
      <View style={styles.sheet}>
        {children}
        <View style={styles.grabber} />
      </View>
    </View>
  );
}

/** The browser has no form sheet, so a transparent modal draws the backdrop and the frame of one. */
export const browserSheets: Sheets = {
  screenOptions: { presentation: 'transparentModal' },
  screenLayout: ({ children }) => <SheetFrame>{children}</SheetFrame>,
};

const useStyles = createStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.45)' },
  sheet: {
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  grabber: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 5,
    borderRadius: RADII.pill,
    backgroundColor: colors.gray.bright,
    opacity: 0.6,
  },
}));
