import { strFromU8, strToU8 } from 'fflate';

import type { Draft, PlacedItem, Space, StagedScan } from '@/types/space';

import { createPlacedItem, stageCapture, stageModel, stageScan } from './records';
import { getUserRecords, type TestServices } from './storage';

const DRAFT_ID = 'draft';

interface LayoutSummary {
  scanLabel: string;
  modelNames: string[];
}

/** The reference model of the stored data. A label is the content of a record's main file. */
export interface StorageSummary {
  spacesByName: Record<string, LayoutSummary>;
  draft: LayoutSummary | null;
  modelLabels: string[];
  captureLabels: string[];
}

interface OperationInput {
  /** Unique, and increasing in sort order. It is the name and the file content of a new record. */
  label: string;
  /** Selects an existing record, modulo their count. */
  targetIndex: number;
  armchairCount: number;
}

interface Operation {
  run(services: TestServices): Promise<unknown>;
  expectedSummary: StorageSummary;
}

/** Returns null if there is no record to act on. */
type OperationFactory = (summary: StorageSummary, input: OperationInput) => Operation | null;

async function readLabel({ fileStore }: TestServices, path: string | null): Promise<string> {
  return path === null ? '' : strFromU8(await fileStore.readFile(fileStore.getUri(path)));
}

async function summarizeLayout(
  services: TestServices,
  layout: Space | Draft,
): Promise<LayoutSummary> {
  return {
    scanLabel: await readLabel(services, layout.worldMapPath),
    modelNames: layout.items.map(
      (item) => services.models.getModel(item.modelId)?.name ?? 'missing',
    ),
  };
}

export async function readStorageSummary(services: TestServices): Promise<StorageSummary> {
  const { spaces, drafts, models, captures } = getUserRecords(services);
  const readLabels = async (records: { filePath: string }[]) =>
    (await Promise.all(records.map(({ filePath }) => readLabel(services, filePath)))).sort();

  const spacesByName: StorageSummary['spacesByName'] = {};
  for (const space of spaces) spacesByName[space.name] = await summarizeLayout(services, space);
  return {
    spacesByName,
    draft: drafts.length > 0 ? await summarizeLayout(services, drafts[0]) : null,
    modelLabels: await readLabels(models),
    captureLabels: await readLabels(captures),
  };
}

/** One item per imported model, then armchairs. */
function createLayoutSummary(
  { modelLabels }: StorageSummary,
  input: OperationInput,
): LayoutSummary {
  const armchairNames = new Array<string>(input.armchairCount).fill('Armchair');
  return { scanLabel: input.label, modelNames: [...modelLabels, ...armchairNames] };
}

async function stageLayout(
  { fileStore, models }: TestServices,
  { scanLabel, modelNames }: LayoutSummary,
): Promise<{ scan: StagedScan; items: PlacedItem[] }> {
  const scan = await stageScan(fileStore);
  await fileStore.writeFile(scan.worldMapUri, strToU8(scanLabel));
  const modelIds = modelNames.map((name) => getIdByName(models.getModels(), name));
  return { scan, items: modelIds.map((modelId) => createPlacedItem({ modelId })) };
}

function getIdByName(records: { id: string; name: string }[], name: string): string {
  return records.filter((record) => record.name === name)[0].id;
}

function selectTarget(candidates: string[], { targetIndex }: OperationInput): string | undefined {
  return candidates[targetIndex % candidates.length];
}

const saveSpace: OperationFactory = (summary, input) => {
  const layout = createLayoutSummary(summary, input);
  return {
    run: async (services) =>
      services.spaces.createSpace({ name: input.label, ...(await stageLayout(services, layout)) }),
    expectedSummary: {
      ...summary,
      spacesByName: { ...summary.spacesByName, [input.label]: layout },
    },
  };
};

const updateSpace: OperationFactory = (summary, input) => {
  const name = selectTarget(Object.keys(summary.spacesByName), input);
  if (!name) return null;
  const layout = createLayoutSummary(summary, input);
  return {
    async run(services) {
      const content = { name, ...(await stageLayout(services, layout)) };
      await services.spaces.updateSpace(getIdByName(services.spaces.getSpaces(), name), content);
    },
    expectedSummary: { ...summary, spacesByName: { ...summary.spacesByName, [name]: layout } },
  };
};

const renameSpace: OperationFactory = (summary, input) => {
  const name = selectTarget(Object.keys(summary.spacesByName), input);
  if (!name) return null;
  const { [name]: layout, ...otherSpaces } = summary.spacesByName;
  return {
    run: ({ spaces }) => spaces.renameSpace(getIdByName(spaces.getSpaces(), name), input.label),
    expectedSummary: { ...summary, spacesByName: { ...otherSpaces, [input.label]: layout } },
  };
};

const deleteSpace: OperationFactory = (summary, input) => {
  const name = selectTarget(Object.keys(summary.spacesByName), input);
  if (!name) return null;
  const spacesByName = { ...summary.spacesByName };
  delete spacesByName[name];
  return {
    run: ({ spaces }) => spaces.deleteSpace(getIdByName(spaces.getSpaces(), name)),
    expectedSummary: { ...summary, spacesByName },
  };
};

const saveDraft: OperationFactory = (summary, input) => {
  const draft = createLayoutSummary(summary, input);
  return {
    async run(services) {
      const content = await stageLayout(services, draft);
      await services.drafts.saveDraft({ id: DRAFT_ID, editor: 'ar', spaceId: null, ...content });
    },
    expectedSummary: { ...summary, draft },
  };
};

const deleteDraft: OperationFactory = (summary) => ({
  run: ({ drafts }) => drafts.deleteDraft(DRAFT_ID),
  expectedSummary: { ...summary, draft: null },
});

const importModel: OperationFactory = (summary, { label }) => ({
  async run({ fileStore, models }) {
    const staged = await stageModel(fileStore);
    await fileStore.writeFile(staged.fileUri, strToU8(label));
    await models.addModel(label, 'imported', staged);
  },
  expectedSummary: { ...summary, modelLabels: [...summary.modelLabels, label] },
});

const deleteModel: OperationFactory = (summary, input) => {
  const name = selectTarget(summary.modelLabels, input);
  if (!name) return null;
  const omitName = (names: string[]) => names.filter((otherName) => otherName !== name);
  const omitItems = (layout: LayoutSummary) => ({
    ...layout,
    modelNames: omitName(layout.modelNames),
  });
  const spaceEntries = Object.entries(summary.spacesByName);
  return {
    run: ({ models }) => models.deleteModel(getIdByName(models.getModels(), name)),
    expectedSummary: {
      ...summary,
      spacesByName: Object.fromEntries(spaceEntries.map(([key, space]) => [key, omitItems(space)])),
      draft: summary.draft && omitItems(summary.draft),
      modelLabels: omitName(summary.modelLabels),
    },
  };
};

const addCapture: OperationFactory = (summary, { label }) => ({
  async run({ fileStore, captures }) {
    const staged = await stageCapture(fileStore, { type: 'video' });
    await fileStore.writeFile(staged.fileUri, strToU8(label));
    await captures.addCapture(staged);
  },
  expectedSummary: { ...summary, captureLabels: [...summary.captureLabels, label] },
});

const deleteCapture: OperationFactory = (summary, input) => {
  const label = selectTarget(summary.captureLabels, input);
  if (!label) return null;
  const captureLabels = summary.captureLabels.filter((otherLabel) => otherLabel !== label);
  return {
    async run(services) {
      for (const { id, filePath } of services.captures.getCaptures()) {
        if ((await readLabel(services, filePath)) === label)
          await services.captures.deleteCaptures([id]);
      }
    },
    expectedSummary: { ...summary, captureLabels },
  };
};

export const OPERATION_FACTORIES: Record<string, OperationFactory> = {
  saveSpace,
  updateSpace,
  renameSpace,
  deleteSpace,
  saveDraft,
  deleteDraft,
  importModel,
  deleteModel,
  addCapture,
  deleteCapture,
};
