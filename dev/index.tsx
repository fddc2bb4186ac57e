import { registerRootComponent } from 'expo';

import { enableCameraKeys, enableMouseGestures } from './preview/desktopControls';
import { DesktopPreview } from './preview/DesktopPreview';
import { launchServices } from './preview/launchServices';
import { PhoneApp } from './preview/PhoneApp';
import { applyScenario } from './preview/scenario';

/** Fits the phone frame beside the scenario panel. */
const MIN_DESKTOP_WIDTH = 860;

async function launchApp(): Promise<void> {
  const status = document.createElement('p');
  status.style.cssText =
    'position: fixed; inset: 45% 24px; text-align: center; font: 15px system-ui';
  status.textContent = 'Preparing the preview…';
  document.body.append(status);
  const services = await launchServices().catch((error: unknown) => {
    status.textContent = String(error);
    throw error;
  });
  status.remove();

  enableCameraKeys(services.arEngine.camera);
  enableMouseGestures();
  window.preview = { services, setScenario: (scenario) => applyScenario(services, scenario) };
  registerRootComponent(() => <PhoneApp services={services} />);
}

if (window.innerWidth >= MIN_DESKTOP_WIDTH) registerRootComponent(DesktopPreview);
else void launchApp();
