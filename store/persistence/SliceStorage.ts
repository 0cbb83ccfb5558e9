import { shallowEqual } from 'react-redux';
import { createMigrate } from 'redux-persist';
import type { KeyValueStorage } from '../../services/device/storage';
import type { PersistPolicy } from './policies';
import {
  matchesShape,
  parseStoredState,
  type StoredState,
} from './storedState';

interface SliceStorageOptions {
  storage: KeyValueStorage;
  storageKey: string;
  policy: PersistPolicy;
  initialState: object;
  onStatusChange(hasFailed: boolean): void;
}

function omitVersionMarker(state: StoredState): object {
  const { _persist, ...members } = state;
  return members;
}

/**
 * Reads and writes one slice for redux-persist, which by itself replaces an
 * unreadable value with the defaults and does not report a confirmed write.
 */
export class SliceStorage {
  private savedMembers: object;
  private latestState: StoredState | undefined;
  private isWriteProtected = false;
  private hasFailed = false;
  private writeQueue = Promise.resolve(true);

  constructor(private readonly options: SliceStorageOptions) {
    this.savedMembers = options.initialState;
  }

  /** Resolves to the migrated state, or to undefined when there is none to use. Never rejects. */
  async read(): Promise<StoredState | undefined> {
    const { initialState, policy } = this.options;
    try {
      const state = await this.readState().catch(() => this.readState());
      if (state) {
        this.savedMembers = { ...initialState, ...omitVersionMarker(state) };
      }
      return state;
    } catch {
      this.isWriteProtected = !policy.isReplaceable;
      return undefined;
    }
  }

  write(state: StoredState): Promise<boolean> {
    // redux-persist mutates `state` before its next write.
    this.latestState = { ...state };
    return this.save();
  }

  /** Resolves to whether the latest state is in storage, after retrying a failed write. */
  save(): Promise<boolean> {
    this.writeQueue = this.writeQueue.then(async () => {
      const isSaved = await this.writeLatestState();
      if (this.hasFailed === isSaved) {
        this.hasFailed = !isSaved;
        this.options.onStatusChange(this.hasFailed);
      }
      return isSaved;
    });
    return this.writeQueue;
  }

  private async readState(): Promise<StoredState | undefined> {
    const { storage, storageKey, policy, initialState } = this.options;
    const text = await storage.getItem(storageKey);
    if (text === null) {
      return undefined;
    }
    const stored = parseStoredState(text);
    if (stored) {
      if (stored._persist.version > policy.version) {
        throw new Error(
          `${storageKey} has version ${stored._persist.version}, above the supported ${policy.version}`,
        );
      }
      const migrate = createMigrate(policy.migrations ?? {});
      const state = (await migrate(stored, policy.version)) as StoredState;
      if (matchesShape(state, initialState)) {
        return state;
      }
    }
    if (!policy.isReplaceable) {
      await storage.setItem(`${storageKey}.corrupt`, text);
    }
    return undefined;
  }

  private async writeLatestState(): Promise<boolean> {
    const state = this.latestState;
    if (!state) {
      return true;
    }
    const members = omitVersionMarker(state);
    if (shallowEqual(members, this.savedMembers)) {
      return true;
    }
    if (this.isWriteProtected) {
      return false;
    }
    try {
      const { storage, storageKey } = this.options;
      await storage.setItem(storageKey, JSON.stringify(state));
      this.savedMembers = members;
      return true;
    } catch {
      return false;
    }
  }
}
