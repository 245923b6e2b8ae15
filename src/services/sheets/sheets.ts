import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

/** How the navigator presents a route as a sheet. */
export interface Sheets {
  screenOptions: NativeStackNavigationOptions;
  screenLayout?: (props: { children: ReactElement }) => ReactElement;
}
