import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { loadStoredState } from '../../store/startup';
import { FONT_ASSETS } from '../../theme/fonts';
import { FailureScreen } from './FailureScreen';

/** Keeps the splash screen until the fonts and the records are loaded, then renders `children`. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || (!areFontsLoaded && fontError === null);

  const load = useCallback(() => {
    dispatch(loadStoredState()).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [dispatch]);

  useEffect(load, [load]);

  useEffect(() => {
    if (!isLoading) {
      hideSplashScreen();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  return status === 'failed' ? <FailureScreen failure="database" onRetry={load} /> : children;
}
