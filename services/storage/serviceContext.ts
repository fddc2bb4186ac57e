import type { FileStore } from '@/types/fileStore';

import type { RunMutation } from './mutationQueue';
import type { Repositories } from './repositories';

/** What the services over stored data share. */
export interface ServiceContext {
  repositories: Repositories;
  fileStore: FileStore;
  runMutation: RunMutation;
  createId(): string;
}
