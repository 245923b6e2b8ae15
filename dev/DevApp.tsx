import { type ReactNode, useEffect, useState } from 'react';
import { DevSettings } from 'react-native';

import { App } from '../src/App';
import type { Services } from '../src/services/services';
import { BrowserFrame } from './browser/BrowserFrame';
import { createDevServices } from './createDevServices';
import { storeDemoRecords } from './demo/storeDemoRecords';
import {
  consumeDemoOption,
  DEV_CHOICES,
  type DevOptions,
  IS_BROWSER,
  persistOptions,
  readInitialOptions,
} from './devOptions';

interface DevSession {
  id: number;
  options: DevOptions;
  services: Services;
}

let sessionCount = 0;

async function createSession(requestedOptions: DevOptions): Promise<DevSession> {
  const options = consumeDemoOption(requestedOptions);
  const services = createDevServices(options);
  await storeDemoRecords(services, requestedOptions.demo);
  persistOptions(options);
  sessionCount += 1;
  return { id: sessionCount, options, services };
}

/** Runs the app on dev services, and restarts it when a dev control changes an option. */
export function DevApp(): ReactNode {
  const [requestedOptions, setRequestedOptions] = useState(readInitialOptions);
  const [session, setSession] = useState<DevSession>();

  useEffect(() => void createSession(requestedOptions).then(setSession), [requestedOptions]);

  const [setOption] = useState(() => (name: string, value: string): void => {
    setRequestedOptions((options) => ({ ...consumeDemoOption(options), [name]: value }));
  });

  useEffect(() => {
    for (const [name, values] of IS_BROWSER ? [] : Object.entries(DEV_CHOICES)) {
      values.forEach((value) => DevSettings.addMenuItem(`${name}: ${value}`, () => setOption(name, value)));
    }
  }, [setOption]);

  if (session === undefined) {
    return null;
  }
  const app = <App key={session.id} services={session.services} />;
  return IS_BROWSER ? (
    <BrowserFrame options={session.options} onChangeOption={setOption}>
      {app}
    </BrowserFrame>
  ) : (
    app
  );
}
