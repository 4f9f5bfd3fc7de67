import { format } from 'date-fns/format';
import { useEffect, useReducer } from 'react';

import { MINUTE_MS } from '../../src/domain/time';
import { enterForeground } from '../../src/state/slices/appThunks';
import type { AppStore } from '../../src/state/store';
import { formatInterval } from '../../src/utils/formatDuration';
import { SCENARIOS } from '../scenarios/scenarios';
import type { BrowserServices } from './services';

import './controlPanel.css';

const CLOCK_STEPS_MINUTES = [1, 10, 60, 1440];
const FONT_SCALES = ['1.3', '1.6', '2'];

interface QuerySelectProps {
  label: string;
  parameter: string;
  emptyLabel: string;
  values: string[];
}

/** Reloads the preview with a new value of one query parameter. */
function QuerySelect({ label, parameter, emptyLabel, values }: QuerySelectProps) {
  const query = new URLSearchParams(location.search);
  function setParameter(value: string) {
    if (value) query.set(parameter, value);
    else query.delete(parameter);
    location.assign(`?${query}`);
  }
  return (
    <label>
      {label}
      <select
        value={query.get(parameter) ?? ''}
        onChange={({ target }) => setParameter(target.value)}
      >
        <option value="">{emptyLabel}</option>
        {values.map((value) => (
          <option key={value}>{value}</option>
        ))}
      </select>
    </label>
  );
}

interface ControlPanelProps {
  services: BrowserServices;
  store: AppStore;
}

function setPermissionDenied({ services, store }: ControlPanelProps, isDenied: boolean) {
  services.notificationCenter.deliveryStatus = isDenied ? 'permissionDenied' : 'available';
  void store.dispatch(enterForeground());
}

function setWritesFailing({ services }: ControlPanelProps, areFailing: boolean) {
  services.storageFaults.failingWriteKeys = areFailing ? /./ : undefined;
}

export function ControlPanel(props: ControlPanelProps) {
  const { advanceClock, clock, notificationCenter, storageFaults } = props.services;
  const [, refreshPanel] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => {
    const intervalId = setInterval(refreshPanel, 500);
    return () => clearInterval(intervalId);
  }, []);
  const pendingNotifications = notificationCenter.listPending();

  return (
    <aside className="control-panel">
      <h2>Preview controls</h2>
      <QuerySelect
        label="Scenario"
        parameter="scenario"
        emptyLabel="this browser's data"
        values={Object.keys(SCENARIOS)}
      />
      <QuerySelect label="Text scale" parameter="fontScale" emptyLabel="1" values={FONT_SCALES} />
      <span>Clock: {format(clock.getNow(), 'EEE d MMM, HH:mm')}</span>
      <span className="clock-steps">
        {CLOCK_STEPS_MINUTES.map((minutes) => (
          <button key={minutes} onClick={() => advanceClock(minutes * MINUTE_MS)}>
            +{formatInterval(minutes)}
          </button>
        ))}
      </span>
      <label>
        <input
          type="checkbox"
          defaultChecked={notificationCenter.deliveryStatus === 'permissionDenied'}
          onChange={({ target }) => setPermissionDenied(props, target.checked)}
        />
        Deny notification permission
      </label>
      <label>
        <input
          type="checkbox"
          defaultChecked={!!storageFaults.failingWriteKeys}
          onChange={({ target }) => setWritesFailing(props, target.checked)}
        />
        Fail writes
      </label>
      <button
        onClick={() =>
          notificationCenter.sendResponse({ type: 'liftDone', notificationId: crypto.randomUUID() })
        }
      >
        Answer a reminder
      </button>
      <h3>Scheduled notifications ({pendingNotifications.length})</h3>
      <ol>
        {notificationCenter.skinCheckTimes.map((timeOfDay) => (
          <li key={timeOfDay}>Daily {timeOfDay} skinCheck</li>
        ))}
        {pendingNotifications.map(({ notificationId, fireAt, kind }) => (
          <li key={notificationId}>
            {format(fireAt, 'EEE HH:mm')} {kind}
          </li>
        ))}
      </ol>
    </aside>
  );
}
