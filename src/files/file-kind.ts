import { getExtension } from './file-names';

export type FileKind =
  | 'image'
  | 'pdf'
  | 'video'
  | 'audio'
  | 'code'
  | 'text'
  | 'archive'
  | 'document'
  | 'spreadsheet'
  | 'unknown';

/** Images and videos are limited to the formats that phones decode. */
const EXTENSIONS: Record<Exclude<FileKind, 'unknown'>, string> = {
  image: 'png jpg jpeg gif webp bmp heic heif avif',
  pdf: 'pdf',
  video: 'mp4 m4v mov webm mkv 3gp',
  audio: 'mp3 m4a aac wav flac ogg opus',
  code:
    'c h cc cpp hpp cs css dart diff ex go gradle html ini java js json jsx kt lua m mjs ' +
    'patch php pl ps1 py r rb rs scala scss sh sql svg swift toml ts tsx vue xml yaml yml zig',
  text: 'txt md rst log csv tsv conf tex',
  archive: 'zip tar gz tgz bz2 xz zst 7z rar dmg iso deb rpm apk jar',
  document: 'doc docx odt rtf pages ppt pptx odp epub',
  spreadsheet: 'xls xlsx ods numbers',
};

const KINDS_BY_EXTENSION = new Map(
  Object.entries(EXTENSIONS).flatMap(([kind, extensions]) =>
    extensions.split(' ').map(extension => [extension, kind as FileKind]),
  ),
);

/** Goes by the name, since systems disagree on media types: `.ts` is often `video/mp2t`. */
export function getFileKind(name: string): FileKind {
  const extension = getExtension(name).toLowerCase().split('.').pop() ?? '';
  return KINDS_BY_EXTENSION.get(extension) ?? 'unknown';
}
