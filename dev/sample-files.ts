import type { FakeFiles } from '../test/fake-hub/features/files';

const DAY_MS = 86_400_000;

export const SAMPLE_SCRIPT = `"""Export the quarter's revenue by region."""

import csv
from pathlib import Path

REGIONS = ["north", "south", "west"]


def read_totals(path: Path) -> dict[str, float]:
    totals = dict.fromkeys(REGIONS, 0.0)
    with path.open() as file:
        for row in csv.DictReader(file):
            totals[row["region"]] += float(row["amount"])
    return totals


if __name__ == "__main__":
    for region, total in read_totals(Path("sales.csv")).items():
        print(f"{region}: {total:,.0f}")
`;

function getModifiedField(ageInDays: number): { modifiedAt: string } {
  return {
    modifiedAt: new Date(Date.now() - ageInDays * DAY_MS).toISOString(),
  };
}

export function addSampleFiles(files: FakeFiles): void {
  const reports = 'Documents/Reports';
  files.addDirectory('Downloads', getModifiedField(2));
  files.addDirectory(`${reports}/Archive`, getModifiedField(24));
  files.addDirectory(`${reports}/Drafts`, getModifiedField(1));
  files.addFile(`${reports}/export.py`, SAMPLE_SCRIPT, getModifiedField(7));
  files.addFile(
    `${reports}/receipts.zip`,
    new Uint8Array(3_800_000),
    getModifiedField(9),
  );
  files.addFile(
    `${reports}/sales.csv`,
    'region,amount\nnorth,1200\nsouth,950\nwest,1430\n',
  );
  files.addFile(
    'Documents/notes.md',
    '# Notes\n\n- Send the report on Friday\n',
  );
  files.addFile('.profile', 'export EDITOR=vim\n', getModifiedField(90));
}
