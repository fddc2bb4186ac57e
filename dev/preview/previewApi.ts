import type { BrowserServices } from './createBrowserServices';
import type { Scenario } from './scenario';

/** What the scenario panel and end-to-end tests can do to the running app. */
export interface PreviewApi {
  services: BrowserServices;
  setScenario(scenario: Scenario): void;
}

declare global {
  interface Window {
    /** Defined once the app has launched. */
    preview: PreviewApi;
  }
}
