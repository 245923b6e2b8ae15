import { createRecords } from '../dev/demo/recordBuilders';
import { press, renderApp } from './renderApp';

/** Renders the app with a profile, opens the Settings tab and presses the buttons of `path` in order. */
export async function openSettings(path = [], options = {}) {
  const app = await renderApp({ records: createRecords(), ...options });
  await press('Settings', 'tab');
  for (const name of path) {
    await press(name);
  }
  return app;
}
