import type { PlacedItem, Space, StagedScan } from '../space';
import type { Subscribable } from '../subscription';

export interface SpaceContent {
  name: string;
  items: PlacedItem[];
  scan: StagedScan;
}

export interface SpaceService extends Subscribable {
  /** Most recently opened or saved first. */
  getSpaces(): Space[];
  getSpace(spaceId: string): Space | undefined;
  /** The message for an invalid or taken name, or null. `spaceId` may keep its own name. */
  getNameError(name: string, spaceId?: string): string | null;
  canCreateSpace(): boolean;

  /** Rejects with 'spaceLimit' or 'invalidName'. */
  createSpace(content: SpaceContent): Promise<Space>;
  updateSpace(spaceId: string, content: SpaceContent): Promise<Space>;
  /** Replaces the items and keeps the scan. */
  updateItems(spaceId: string, items: PlacedItem[]): Promise<Space>;
  renameSpace(spaceId: string, name: string): Promise<Space>;
  markOpened(spaceId: string): Promise<Space>;
  deleteSpace(spaceId: string): Promise<void>;
}
