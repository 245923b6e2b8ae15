import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DomTaskRunner } from './DomTaskRunner';

/** Mounts the DOM component of each running task. Render it outside the navigator, so that tasks outlive screens. */
export function DomTaskHost({ runner }: { runner: DomTaskRunner }): ReactElement {
  const tasks = useSyncExternalStore(runner.subscribe, runner.getMountedTasks);

  return (
    <>
      {tasks.map(({ id, Component, bridge }) => (
        <View key={id} aria-hidden style={styles.hidden}>
          <Component {...bridge} dom={{ style: styles.webView }} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  // A WebView without a size may not load, or may be suspended.
  hidden: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  webView: { width: 1, height: 1 },
});
