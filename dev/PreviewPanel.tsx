import { useRef, useState, type CSSProperties, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { conditions, DEFAULT_CONDITIONS } from './conditions';
import type { PreviewControls } from './controls';

const HOUR_MS = 3_600_000;
const CLOCK_STEPS = {
  '+1 hour': HOUR_MS,
  '+1 day': 24 * HOUR_MS,
  '+1 week': 168 * HOUR_MS,
};
const SWITCHES = [
  ['arePermissionsDenied', 'Deny permissions'],
  ['isCameraMissing', 'No camera'],
  ['shouldFailNextWrite', 'Fail the next write'],
  ['shouldFailReads', 'Fail reads'],
] as const;

export function PreviewPanel(): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const state = useStore(conditions);
  const [isBusy, setIsBusy] = useState(false);

  async function changeData(
    change: (controls: PreviewControls) => Promise<void>,
  ) {
    const frameWindow = frameRef.current!.contentWindow!;
    setIsBusy(true);
    await change(frameWindow.preview).finally(() => setIsBusy(false));
    frameWindow.location.reload();
  }

  return (
    <main style={styles.page}>
      <iframe ref={frameRef} title="Namewell" src="/" style={styles.phone} />
      <fieldset disabled={isBusy} style={styles.panel}>
        <strong>Data{isBusy && ' (working…)'}</strong>
        {[36, 10_000].map(count => (
          <button
            key={count}
            style={styles.button}
            onClick={() => changeData(controls => controls.loadSamples(count))}
          >
            Load {count.toLocaleString('en')} sample people
          </button>
        ))}
        <button
          style={styles.button}
          onClick={() => changeData(controls => controls.clearData())}
        >
          Clear data
        </button>
        <strong>
          Clock: {new Date(Date.now() + state.clockOffsetMs).toLocaleString()}
        </strong>
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <button
            key={label}
            style={styles.button}
            onClick={() =>
              conditions.setState({
                clockOffsetMs: state.clockOffsetMs + stepMs,
              })
            }
          >
            {label}
          </button>
        ))}
        <strong>Phone</strong>
        {SWITCHES.map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              checked={state[name]}
              onChange={event =>
                conditions.setState({ [name]: event.target.checked })
              }
            />{' '}
            {label}
          </label>
        ))}
        <button
          style={styles.button}
          onClick={() => conditions.setState(DEFAULT_CONDITIONS)}
        >
          Reset clock and phone
        </button>
      </fieldset>
    </main>
  );
}

const styles = {
  page: {
    flex: 1,
    display: 'flex',
    justifyContent: 'center',
    alignItems: 'center',
    gap: 32,
    background: '#CBD5E1',
    color: '#1D283A',
    font: '14px system-ui, sans-serif',
  },
  phone: {
    width: 390,
    height: 844,
    maxHeight: '96vh',
    border: 0,
    clipPath: 'inset(0 round 24px)',
    background: '#FFFFFF',
  },
  panel: {
    display: 'grid',
    gap: 10,
    width: 240,
    padding: 16,
    border: 0,
    borderRadius: 16,
    background: '#FFFFFF',
  },
  button: {
    padding: 8,
    border: '1px solid #E1E7EF',
    borderRadius: 8,
    background: '#F8FAFC',
    font: 'inherit',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
