import { CAMERA_ORIENTATIONS } from '@/dev/ar/SimulatedCamera';
import type { PermissionKind, PermissionStatus } from '@/types/permissions';

import type { BrowserServices } from './createBrowserServices';

const SLOW_STORE_DELAY_MS = 5000;

interface ScenarioOption<Value extends string> {
  label: string;
  /** The first is the default. */
  values: readonly Value[];
  applyValue(services: BrowserServices, value: Value): void;
}

function defineOption<const Value extends string>(
  label: string,
  values: readonly Value[],
  applyValue: ScenarioOption<Value>['applyValue'],
): ScenarioOption<Value> {
  return { label, values, applyValue };
}

function definePermissionOption(
  label: string,
  kind: PermissionKind,
): ScenarioOption<PermissionStatus> {
  return defineOption(label, ['undetermined', 'granted', 'denied'], (services, value) => {
    // A user changes a permission in the Settings app and then returns.
    services.device.setInForeground(false);
    services.permissions.statuses[kind] = value;
    services.device.setInForeground(true);
  });
}

/** Each key is a URL parameter and a control of the scenario panel. */
const OPTIONS = {
  camera: definePermissionOption('Camera permission', 'camera'),
  microphone: definePermissionOption('Microphone permission', 'microphone'),
  prompt: defineOption('Answer to prompts', ['granted', 'denied'], ({ permissions }, value) => {
    permissions.promptResult = value;
  }),
  photos: defineOption('Photos permission', ['granted', 'denied'], ({ photoLibrary }, value) => {
    photoLibrary.outcome = value === 'granted' ? 'success' : 'denied';
  }),
  storage: defineOption('Storage', ['available', 'full'], (services, value) => {
    services.fileStore.isDiskFull = value === 'full';
    services.keyValueStore.isDiskFull = value === 'full';
  }),
  ar: defineOption('AR support', ['supported', 'unsupported'], ({ arEngine }, value) =>
    arEngine.setScenario({ isSupported: value === 'supported' }),
  ),
  view: defineOption('Camera points at', ['floor', 'table'], ({ arEngine }, value) => {
    arEngine.camera.orientation = CAMERA_ORIENTATIONS[value];
  }),
  surface: defineOption('Surface detection', ['succeeds', 'never'], ({ arEngine }, value) =>
    arEngine.setScenario({ canFindSurface: value === 'succeeds' }),
  ),
  mapping: defineOption(
    'Mapping status',
    ['progressing', 'notAvailable', 'limited', 'extending', 'mapped'],
    ({ arEngine }, mappingStatus) => arEngine.setScenario({ mappingStatus }),
  ),
  tracking: defineOption(
    'Tracking problem',
    ['none', 'dark', 'fast', 'featureless', 'lost'],
    ({ arEngine }, trackingProblem) => arEngine.setScenario({ trackingProblem }),
  ),
  relocalization: defineOption('Relocalization', ['succeeds', 'never'], ({ arEngine }, value) =>
    arEngine.setScenario({ canRelocalize: value === 'succeeds' }),
  ),
  anchors: defineOption('Anchors on restore', ['fixed', 'shifted'], ({ arEngine }, value) =>
    arEngine.setScenario({ hasAnchorShift: value === 'shifted' }),
  ),
  session: defineOption(
    'Current AR session',
    ['running', 'interrupted', 'failed'],
    ({ arEngine }, value) => {
      if (value === 'failed') arEngine.failSession();
      else arEngine.setInterrupted(value === 'interrupted');
    },
  ),
  objectCapture: defineOption('Object capture', ['supported', 'unsupported'], (services, value) => {
    services.objectCapture.isSupported = value === 'supported';
  }),
  captureOutcome: defineOption(
    'Object capture outcome',
    [
      'success',
      'scanFailure',
      'scanLowStorage',
      'reconstructionFailure',
      'reconstructionLowStorage',
    ],
    ({ objectCapture }, value) => {
      objectCapture.outcome = value;
    },
  ),
  store: defineOption(
    'Store result',
    ['success', 'cancelled', 'failed', 'pending', 'unavailable'],
    ({ billing }, value) => {
      billing.isAvailable = value !== 'unavailable';
      billing.purchaseStatus = value;
      billing.restoreStatus = value === 'pending' ? 'success' : value;
    },
  ),
  storeSpeed: defineOption('Store response', ['instant', 'slow'], ({ billing }, value) => {
    billing.responseDelayMs = value === 'slow' ? SLOW_STORE_DELAY_MS : 0;
  }),
  ownership: defineOption(
    'Store ownership',
    ['none', 'verified', 'revoked', 'unverified'],
    ({ billing }, value) => billing.emitOwnershipChange(value),
  ),
};

export type Scenario = {
  [Name in keyof typeof OPTIONS]?: (typeof OPTIONS)[Name]['values'][number];
};

export const SCENARIO_OPTIONS: Record<string, ScenarioOption<string>> = OPTIONS;

/** The app reads a phone's capabilities once, so a change of these needs a restart. */
export const CAPABILITY_OPTION_NAMES = ['ar', 'objectCapture'];

/** Has a value for every option: the parameter's, or else the default. */
export function parseScenario(parameters: URLSearchParams): Record<string, string> {
  return Object.fromEntries(
    Object.entries(SCENARIO_OPTIONS).map(([name, { values }]) => [
      name,
      parameters.get(name) ?? values[0],
    ]),
  );
}

export function applyScenario(services: BrowserServices, scenario: Scenario): void {
  for (const [name, value] of Object.entries(scenario)) {
    const { values, applyValue } = SCENARIO_OPTIONS[name];
    if (!values.includes(value)) {
      throw new Error(`${name} must be one of ${values.join(', ')}, got "${value}"`);
    }
    applyValue(services, value);
  }
}
