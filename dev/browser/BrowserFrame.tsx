import type { CSSProperties, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { DEV_CHOICES, type DevOptionName, type DevOptions } from '../devOptions';
import { useDragClickGuard } from './useDragClickGuard';

const MAX_PHONE_WIDTH = 430;
const MIN_WIDTH_FOR_CONTROLS = 800;

interface BrowserFrameProps {
  options: DevOptions;
  onChangeOption: (name: string, value: string) => void;
  children: ReactNode;
}

/** Limits the app to a phone's width and, in a wide window, shows the dev controls beside it. */
export function BrowserFrame({ options, onChangeOption, children }: BrowserFrameProps): ReactNode {
  const showsControls = useWindowDimensions().width >= MIN_WIDTH_FOR_CONTROLS;
  const dragClickGuard = useDragClickGuard();
  return (
    <div style={styles.page}>
      <main style={styles.phone} {...dragClickGuard}>
        {children}
      </main>
      {showsControls && (
        <aside style={styles.controls}>
          <strong>Dev controls</strong>
          {Object.entries(DEV_CHOICES).map(([name, values]) => (
            <label key={name} style={styles.control}>
              {name}
              <select
                value={options[name as DevOptionName] ?? ''}
                onChange={(event) => onChangeOption(name, event.target.value)}
              >
                <option value="" disabled />
                {values.map((value) => (
                  <option key={value}>{value}</option>
                ))}
              </select>
            </label>
          ))}
        </aside>
      )}
    </div>
  );
}

const styles = {
  page: { display: 'flex', flex: 1, minWidth: 0, justifyContent: 'center', background: '#3A3A3C' },
  phone: {
    display: 'flex',
    flex: 1,
    minWidth: 0,
    maxWidth: MAX_PHONE_WIDTH,
    position: 'relative',
    overflow: 'hidden',
  },
  controls: {
    display: 'grid',
    alignContent: 'start',
    gap: 12,
    padding: 24,
    color: 'white',
    font: '13px sans-serif',
  },
  control: { display: 'grid', gap: 4 },
} satisfies Record<string, CSSProperties>;
