import { clearBrowserStores } from '@/dev/storage/browserStores';

import { createBrowserServices, type BrowserServices } from './createBrowserServices';
import { SAMPLE_DATA, type SampleData } from './sampleContent';
import { applyScenario, parseScenario } from './scenario';
import { seedSampleData } from './seedSampleData';
import { getUrlParameters, setUrlParameter } from './urlParameters';

function parseSampleData(parameters: URLSearchParams): SampleData | null {
  const dataName = parameters.get('data');
  if (dataName === null) return null;
  const data = new Map(Object.entries<SampleData>(SAMPLE_DATA)).get(dataName);
  if (data === undefined) {
    throw new Error(
      `data must be one of ${Object.keys(SAMPLE_DATA).join(', ')}, got "${dataName}"`,
    );
  }
  return data;
}

/** Creates the stand-ins in the state that the URL describes. */
export async function launchServices(): Promise<BrowserServices> {
  const parameters = getUrlParameters();
  const sampleData = parseSampleData(parameters);
  if (sampleData !== null) await clearBrowserStores();
  const services = await createBrowserServices();
  if (sampleData !== null) await seedSampleData(services, sampleData);
  // A reload must keep the stored data.
  setUrlParameter('data', null);
  applyScenario(services, parseScenario(parameters));
  return services;
}
