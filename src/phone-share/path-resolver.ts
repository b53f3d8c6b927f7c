import { HubError } from '../api/hub-error';
import { getErrorCode } from '../i18n/error-message';
import type { DirectoryAccess, LocalEntry } from '../services/phone-share';
import type { Runtime } from '../store/types';
import { DirectoryListing } from './directory-listing';
import { openGrant } from './grant-actions';
import {
  APP_ROOT_NAME,
  createMissingError,
  createOutsideError,
} from './shared-path';

/** Enough for a download's ancestors, so that its chunks list no directory again. */
const MAX_CACHED_LISTING_COUNT = 16;

/** Walks from a shared root to an entry, one listed name at a time. It follows no link. */
export class PathResolver {
  private readonly access: DirectoryAccess;
  private readonly listings = new Map<string, DirectoryListing>();

  constructor(private readonly runtime: Runtime) {
    this.access = runtime.services.directoryAccess;
  }

  async resolvePath([rootName, ...names]: string[]): Promise<LocalEntry> {
    const root = await this.access.getEntry(await this.openRoot(rootName));
    let entry = { ...root, name: rootName! };
    for (const [index, name] of names.entries()) {
      const child =
        entry.kind === 'directory' && (await this.findChild(entry.uri, name));
      if (!child) {
        throw createMissingError(names.slice(index));
      }
      if (child.kind === 'link') {
        throw createOutsideError();
      }
      entry = child;
    }
    return entry;
  }

  async loadListing(uri: string): Promise<DirectoryListing> {
    const listing = new DirectoryListing(await this.access.listEntries(uri));
    this.listings.delete(uri);
    this.listings.set(uri, listing);
    if (this.listings.size > MAX_CACHED_LISTING_COUNT) {
      this.listings.delete(this.listings.keys().next().value!);
    }
    return listing;
  }

  async getCachedListing(uri: string): Promise<DirectoryListing> {
    return this.listings.get(uri) ?? this.loadListing(uri);
  }

  private async openRoot(name: string | undefined): Promise<string> {
    if (name === APP_ROOT_NAME) {
      return this.access.openAppDirectory();
    }
    const { store } = this.runtime;
    const grant = store
      .getState()
      .folderGrants.find(({ displayName }) => displayName === name);
    if (grant === undefined) {
      throw createOutsideError();
    }
    const uri = await store.dispatch(openGrant(grant));
    if (uri === null) {
      throw new HubError('permission_lost', 'Permission lost — re-add folder');
    }
    return uri;
  }

  private async findChild(
    directoryUri: string,
    name: string,
  ): Promise<LocalEntry | undefined> {
    return (
      (await this.refreshEntry(this.listings.get(directoryUri), name)) ??
      this.refreshEntry(await this.loadListing(directoryUri), name)
    );
  }

  /** Since it was listed, the entry may have been changed, removed or replaced by a link. */
  private async refreshEntry(
    listing: DirectoryListing | undefined,
    name: string,
  ): Promise<LocalEntry | undefined> {
    const listed = listing?.findEntry(name);
    try {
      return listed && { ...(await this.access.getEntry(listed.uri)), name };
    } catch (error) {
      if (getErrorCode(error) === 'file_not_found') {
        return undefined;
      }
      throw error;
    }
  }
}
