import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';
import { phone, phoneView, preview } from './browserPhone';

/** Matches the media query in preview.css. */
const WIDE_WINDOW = 900;
const CLOCK_STEPS = {
  '+1 hour': 1 / 24,
  '+1 day': 1,
  '+1 week': 7,
  '+30 days': 30,
  '+1 year': 365,
};

const formatInstant = (instant: Date): string =>
  `${instant.toDateString()}, ${instant.toTimeString().slice(0, 5)}`;

interface SettingProps<Value> {
  label: string;
  value: Value;
  options: Value[];
  onChange: (value: Value) => void;
}

function Setting<Value extends string>({
  label,
  value,
  options,
  onChange,
}: SettingProps<Value>): ReactNode {
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {options.map((option) => (
          <option key={option} value={option}>
            {option || 'browser’s'}
          </option>
        ))}
      </select>
    </label>
  );
}

function Controls(): ReactNode {
  // It reads the phone directly, and renders whenever the phone publishes a change.
  'use no memo';
  const { reminders, localeTag, fontScale } = useStore(phoneView);
  const pending = phone.reminders.listSoonestFirst();
  return (
    <aside className="panel" aria-label="Preview controls">
      <h2>Stand-in phone</h2>
      <div className="buttons">
        <button onClick={preview.loadSampleData}>Load sample data</button>
        <button onClick={preview.reset}>Reset</button>
      </div>
      <Setting
        label="Permission"
        value={reminders.permission}
        options={['undetermined', 'granted', 'denied']}
        onChange={preview.setPermission}
      />
      <Setting
        label="Device locale"
        value={localeTag}
        options={['', 'en-GB', 'en-US', 'th-TH']}
        onChange={preview.setLocale}
      />
      <Setting
        label="Platform"
        value={reminders.platform}
        options={['ios', 'android']}
        onChange={preview.setPlatform}
      />

      <Setting
        label="Text size"
        value={String(fontScale)}
        options={['1', '1.3', '2']}
        onChange={(scale) => preview.setFontScale(Number(scale))}
      />

      <h3>Clock: {formatInstant(phone.now())}</h3>
      <div className="buttons">
        {Object.entries(CLOCK_STEPS).map(([label, days]) => (
          <button key={label} onClick={() => preview.moveClock(days)}>
            {label}
          </button>
        ))}
        <button disabled={pending.length === 0} onClick={preview.jumpToNextReminder}>
          Jump to the next reminder
        </button>
      </div>

      <h3>Pending: {pending.length}</h3>
      <ol>
        {pending.map(({ id, title, body, fireAt, repeat }) => (
          <li key={id}>
            <small>
              {formatInstant(fireAt)} · {repeat ?? 'once'}
            </small>
            <strong>{title}</strong>
            {body}
          </li>
        ))}
      </ol>
    </aside>
  );
}

export function ControlPanel(): ReactNode {
  const isWide = useWindowDimensions().width >= WIDE_WINDOW;
  const [unfolded, setUnfolded] = useState(false);
  return (
    <>
      {(isWide || unfolded) && <Controls />}
      {!isWide && (
        <button
          className="fold"
          aria-label="Preview controls"
          aria-expanded={unfolded}
          onClick={() => setUnfolded(!unfolded)}
        />
      )}
    </>
  );
}
