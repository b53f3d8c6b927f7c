import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../../components';
import type { FileEntry } from '../../../files/file-types';
import { EntryRow } from './EntryRow';

interface RootSectionsProps {
  roots: FileEntry[];
  onOpen: (entry: FileEntry) => void;
}

export function RootSections({
  roots,
  onOpen,
}: RootSectionsProps): ReactElement {
  const { t } = useTranslation();
  const sections = [
    {
      title: t('files.section.folders'),
      entries: roots.filter(root => root.rootKind !== 'volume'),
    },
    {
      title: t('files.section.volumes'),
      entries: roots.filter(root => root.rootKind === 'volume'),
    },
  ];
  return (
    <>
      {sections
        .filter(({ entries }) => entries.length > 0)
        .map(({ title, entries }) => (
          <Section key={title} title={title}>
            {entries.map(entry => (
              <EntryRow key={entry.path} entry={entry} onOpen={onOpen} />
            ))}
          </Section>
        ))}
    </>
  );
}
