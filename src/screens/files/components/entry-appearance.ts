import type { LucideIcon } from 'lucide-react-native';
import Download from 'lucide-react-native/icons/download';
import File from 'lucide-react-native/icons/file';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileCode from 'lucide-react-native/icons/file-code';
import FileCog from 'lucide-react-native/icons/file-cog';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import Folder from 'lucide-react-native/icons/folder';
import FolderSymlink from 'lucide-react-native/icons/folder-symlink';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import House from 'lucide-react-native/icons/house';
import Image from 'lucide-react-native/icons/image';
import Monitor from 'lucide-react-native/icons/monitor';
import Music from 'lucide-react-native/icons/music';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Unlink from 'lucide-react-native/icons/unlink';
import { getFileKind } from '../../../files/file-kind';
import type { FileKind } from '../../../files/file-kind';
import { getDisplayName } from '../../../files/file-names';
import type { FileEntry } from '../../../files/file-types';
import { i18n } from '../../../i18n';
import { formatDate, formatSize } from '../../../i18n/format';
import type { Tone } from '../../../theme';

export interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

const FILE_APPEARANCES: Record<FileKind, Appearance> = {
  image: { icon: Image, tone: 'success' },
  pdf: { icon: FileText, tone: 'danger' },
  video: { icon: Film, tone: 'agent' },
  audio: { icon: Music, tone: 'agent' },
  code: { icon: FileCode, tone: 'warning' },
  text: { icon: FileText, tone: 'muted' },
  archive: { icon: FileArchive, tone: 'muted' },
  document: { icon: FileText, tone: 'link' },
  spreadsheet: { icon: FileSpreadsheet, tone: 'success' },
  unknown: { icon: File, tone: 'muted' },
};

const ROOT_APPEARANCES: Record<
  NonNullable<FileEntry['rootKind']>,
  Appearance
> = {
  home: { icon: House, tone: 'link' },
  desktop: { icon: Monitor, tone: 'link' },
  documents: { icon: FileText, tone: 'link' },
  downloads: { icon: Download, tone: 'link' },
  pictures: { icon: Image, tone: 'success' },
  music: { icon: Music, tone: 'danger' },
  videos: { icon: Film, tone: 'agent' },
  volume: { icon: HardDrive, tone: 'muted' },
  appDirectory: { icon: Smartphone, tone: 'link' },
  sharedDirectory: { icon: Folder, tone: 'link' },
};

export function getFileAppearance(name: string): Appearance {
  return FILE_APPEARANCES[getFileKind(name)];
}

export function getEntryAppearance(entry: FileEntry): Appearance {
  if (entry.isBroken) {
    return { icon: Unlink, tone: 'warning' };
  }
  if (entry.isSpecial) {
    return { icon: FileCog, tone: 'muted' };
  }
  if (!entry.isDir) {
    return getFileAppearance(entry.name);
  }
  const rootAppearance = entry.rootKind && ROOT_APPEARANCES[entry.rootKind];
  return (
    rootAppearance ?? {
      icon: entry.isLink ? FolderSymlink : Folder,
      tone: 'link',
    }
  );
}

export function getEntryTitle({ name, rootKind }: FileEntry): string {
  return rootKind === 'home' ? i18n.t('files.root.home') : getDisplayName(name);
}

export function getEntryDetail(entry: FileEntry): string | undefined {
  const { size, freeSize, modifiedAt, rootKind } = entry;
  if (entry.isBroken) {
    return i18n.t(rootKind ? 'error.permission_lost' : 'files.brokenLink');
  }
  if (entry.isSpecial) {
    return i18n.t('files.special');
  }
  if (typeof freeSize === 'number') {
    return i18n.t('files.root.free', {
      free: formatSize(freeSize),
      size: formatSize(size),
    });
  }
  if (rootKind) {
    return undefined;
  }
  const parts = [
    !entry.isDir && formatSize(size),
    modifiedAt && formatDate(modifiedAt),
  ];
  return parts.filter(Boolean).join(' · ') || undefined;
}
