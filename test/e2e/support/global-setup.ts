import path from 'node:path';

import { REPOSITORY_DIRECTORY } from '../../../dev/harness/prerequisites';
import { buildPreview } from '../../../dev/preview/server';

export const PREVIEW_DIRECTORY = path.join(
  REPOSITORY_DIRECTORY,
  'node_modules/.cache/preview',
);

/** Builds the preview once for all workers. REUSE_PREVIEW=1 keeps the previous build. */
export default async function setUpTests(): Promise<void> {
  if (!process.env.REUSE_PREVIEW) {
    await buildPreview(PREVIEW_DIRECTORY);
  }
}
