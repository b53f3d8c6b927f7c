import type { Schemas } from '../api/types';

export type FileEntry = Schemas['FileEntry'];
export type FilePage = Schemas['FilePage'];
export type FileBreadcrumb = Schemas['FileBreadcrumb'];
export type ListQuery = Omit<Schemas['FileListRequest'], 'deviceId' | 'origin'>;
export type SortKey = NonNullable<ListQuery['sortKey']>;
