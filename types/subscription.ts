export type Unsubscribe = () => void;

/** A source whose getters return the same object until a change, as useSyncExternalStore needs. */
export interface Subscribable {
  subscribe(listener: () => void): Unsubscribe;
}
