import { useStore } from 'zustand';
import { AlertLists } from './AlertLists';
import type { Preview } from './createPreview';
import { SETTING_OPTIONS, type SettingName } from './settings';

const LABELS = {
  api: 'API (the server, or a stand-in mode)',
  network: 'Network',
  position: 'Position',
  alerts: 'Alerts (allowed, or blocked by)',
} satisfies Partial<Record<SettingName, string>>;

interface Props {
  preview: Preview;
}

export function Controls({ preview }: Props) {
  const settings = useStore(preview.settings);
  const events = useStore(preview.events);
  return (
    <aside className="controls">
      <h1>Preview controls</h1>
      {(Object.keys(LABELS) as Array<keyof typeof LABELS>).map(name => (
        <label key={name}>
          {LABELS[name]}
          <select
            value={settings[name]}
            onChange={event =>
              preview.settings.setState({ [name]: event.target.value })
            }
          >
            {SETTING_OPTIONS[name].map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
      <label>
        Philippine time (empty follows the browser)
        <input
          type="datetime-local"
          value={settings.time}
          onChange={event =>
            preview.settings.setState({ time: event.target.value })
          }
        />
      </label>
      <button onClick={() => preview.fakes.foreground.enterForeground()}>
        Return to the foreground
      </button>
      <button onClick={preview.runBackgroundRefresh}>
        Run background refresh
      </button>
      <h2>Handed to other apps</h2>
      <ol reversed>
        {events.map((event, index) => (
          <li key={events.length - index}>{event}</li>
        ))}
      </ol>
      <AlertLists scheduler={preview.fakes.scheduler} />
    </aside>
  );
}
