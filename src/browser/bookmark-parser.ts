import { Parser } from 'htmlparser2';

export interface ParsedBookmark {
  title: string;
  url: string;
  /** The enclosing folder names joined by `FOLDER_SEPARATOR`, or null at the top level. */
  folder: string | null;
}

export const FOLDER_SEPARATOR = ' / ';

/** Characters parsed between two reads of the clock. */
const CHUNK_LENGTH = 4096;

/** The longest run without a yield to the event loop: about one display frame. */
const SLICE_DURATION_MS = 16;

/** Deeper folders merge into their ancestor, which bounds the length of every path. */
const MAX_FOLDER_DEPTH = 16;

function normalizeText(text: string): string {
  return text
    .replace(/[\s\0]+/g, ' ')
    .trim()
    .normalize('NFC');
}

function joinFolderPath(parent: string | null, heading: string): string | null {
  // A separator inside a name would otherwise read as two folders.
  const name = normalizeText(heading).replace(/(^| )\/( |$)/g, '/');
  if (name === '') {
    return parent;
  }
  return parent === null ? name : parent + FOLDER_SEPARATOR + name;
}

/**
 * Builds a parser for the Netscape bookmark format, in which an `<H3>` names the `<DL>` that
 * follows it and each `<A HREF>` outside a `<DD>` description is a link.
 * The format leaves `<DT>`, `<DD>` and `<P>` unclosed, so only `<DL>` nesting determines the folder.
 */
function createParser(onBookmark: (bookmark: ParsedBookmark) => void): Parser {
  const folderStack: (string | null)[] = [];
  let pendingHeading = '';
  let linkUrl: string | undefined;
  let isInDescription = false;
  let text = '';

  const getFolder = (): string | null =>
    folderStack[folderStack.length - 1] ?? null;

  function finishLink(): void {
    if (linkUrl !== undefined) {
      onBookmark({
        title: normalizeText(text),
        url: linkUrl.trim(),
        folder: getFolder(),
      });
      linkUrl = undefined;
    }
  }

  return new Parser({
    onopentag(name, attributes) {
      if (name === 'a' || name === 'h3') {
        finishLink();
        linkUrl = isInDescription ? undefined : attributes.href;
        text = '';
      } else if (name === 'dt' || name === 'dd' || name === 'dl') {
        finishLink();
        isInDescription = name === 'dd';
      }
      if (name === 'dl') {
        const isTooDeep = folderStack.length > MAX_FOLDER_DEPTH;
        folderStack.push(
          isTooDeep ? getFolder() : joinFolderPath(getFolder(), pendingHeading),
        );
        pendingHeading = '';
      }
    },
    ontext(chunk) {
      text += chunk;
    },
    onclosetag(name) {
      if (name === 'a') {
        finishLink();
      } else if (name === 'h3') {
        pendingHeading = text;
      } else if (name === 'dl') {
        folderStack.pop();
        pendingHeading = '';
      }
    },
  });
}

/**
 * Resolves to one entry per link of a browser's HTML export, in file order, with duplicates and
 * non-web links included. It yields to the event loop between slices. `onProgress` receives the
 * parsed fraction from 0 to 1, and an error that it throws aborts the parse.
 */
export async function parseBookmarks(
  html: string,
  onProgress?: (fraction: number) => void,
): Promise<ParsedBookmark[]> {
  const bookmarks: ParsedBookmark[] = [];
  const parser = createParser(bookmark => bookmarks.push(bookmark));
  let sliceStartTime = Date.now();
  for (let offset = 0; offset < html.length; offset += CHUNK_LENGTH) {
    if (Date.now() - sliceStartTime >= SLICE_DURATION_MS) {
      onProgress?.(offset / html.length);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
    parser.write(html.slice(offset, offset + CHUNK_LENGTH));
  }
  parser.end();
  onProgress?.(1);
  return bookmarks;
}
