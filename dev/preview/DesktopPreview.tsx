import { useRef, useState, type ReactElement } from 'react';

import { SMALL_PHONE_SIZE, STANDARD_PHONE_SIZE } from '@/dev/phoneMetrics';

import { chooseFiles } from './browserFiles';
import type { PreviewApi } from './previewApi';
import { SAMPLE_DATA } from './sampleContent';
import { CAPABILITY_OPTION_NAMES, parseScenario, SCENARIO_OPTIONS } from './scenario';
import { getUrlParameters, setUrlParameter } from './urlParameters';

/** The phone frame and the scenario panel. An iframe gives the app a phone-sized window. */
export function DesktopPreview(): ReactElement {
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [scenario, setScenario] = useState(() => parseScenario(getUrlParameters()));
  const [isSmallPhone, setIsSmallPhone] = useState(false);

  const getPreviewApi = (): PreviewApi | undefined => iframeRef.current?.contentWindow?.preview;
  // The app changes the URL too, when a permission prompt is answered.
  const reloadScenario = (): void => setScenario(parseScenario(getUrlParameters()));
  const restartApp = (): void => iframeRef.current?.contentWindow?.location.reload();

  function changeOption(name: string, value: string): void {
    setUrlParameter(name, value === SCENARIO_OPTIONS[name].values[0] ? null : value);
    reloadScenario();
    if (CAPABILITY_OPTION_NAMES.includes(name)) restartApp();
    else getPreviewApi()?.setScenario({ [name]: value });
  }

  function replaceData(dataName: string): void {
    setUrlParameter('data', dataName);
    restartApp();
  }

  async function openFilesInApp(): Promise<void> {
    for (const file of await chooseFiles()) {
      await getPreviewApi()?.services.incomingFiles.openFile(file);
    }
  }

  return (
    <main className="desktop-preview">
      <link rel="stylesheet" href="/desktopPreview.css" />
      <div className={isSmallPhone ? 'phone' : 'phone edge-to-edge'}>
        <iframe
          ref={iframeRef}
          title="Roomtack"
          src="?embedded"
          style={isSmallPhone ? SMALL_PHONE_SIZE : STANDARD_PHONE_SIZE}
        />
      </div>
      <aside aria-label="Scenario" onPointerEnter={reloadScenario}>
        <h1>Roomtack preview</h1>
        <p>
          The room and the store are simulated. Drag to move an item, <kbd>Shift</kbd>-drag to twist
          and <kbd>Alt</kbd>-drag to pinch. The arrow keys turn the camera.
        </p>
        <h2>Phone</h2>
        <div className="buttons">
          <button onClick={restartApp}>Restart app</button>
          <button onClick={openFilesInApp}>Open in Roomtack…</button>
          <button aria-pressed={isSmallPhone} onClick={() => setIsSmallPhone(!isSmallPhone)}>
            Small screen
          </button>
        </div>
        <h2>Reset stored data to</h2>
        <div className="buttons">
          {Object.keys(SAMPLE_DATA).map((dataName) => (
            <button key={dataName} onClick={() => replaceData(dataName)}>
              {dataName}
            </button>
          ))}
        </div>
        <h2>Scenario</h2>
        <div className="options">
          {Object.entries(SCENARIO_OPTIONS).map(([name, { label, values }]) => (
            <label key={name}>
              {label}
              <select
                value={scenario[name]}
                onChange={(event) => changeOption(name, event.target.value)}
              >
                {values.map((value) => (
                  <option key={value}>{value}</option>
                ))}
              </select>
            </label>
          ))}
        </div>
      </aside>
    </main>
  );
}
