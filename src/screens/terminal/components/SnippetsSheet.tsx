import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SquareCode from 'lucide-react-native/icons/square-code';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import {
  Button,
  EmptyState,
  IconButton,
  Row,
  Section,
  Sheet,
} from '../../../components';
import { useAppSelector } from '../../../store/hooks';
import type { Snippet } from '../../../terminal/terminal-slice';
import { SnippetEditor } from './SnippetEditor';

interface SnippetsSheetProps {
  onInsert(command: string): void;
  onClose(): void;
}

export function SnippetsSheet({
  onInsert,
  onClose,
}: SnippetsSheetProps): ReactElement {
  const { t } = useTranslation();
  const snippets = useAppSelector(state => state.terminal.snippets);
  const [editedSnippet, setEditedSnippet] = useState<Snippet | null>(null);
  const addAction = {
    label: t('terminal.snippets.add'),
    icon: Plus,
    onPress: () => setEditedSnippet({ id: uuid.v4(), name: '', command: '' }),
  };

  if (editedSnippet) {
    return (
      <SnippetEditor
        snippet={editedSnippet}
        onDone={() => setEditedSnippet(null)}
      />
    );
  }
  return (
    <Sheet
      visible
      title={t('terminal.snippets.title')}
      onClose={onClose}
      footer={
        snippets.length > 0 && <Button variant="secondary" {...addAction} />
      }
    >
      {snippets.length === 0 ? (
        <EmptyState
          icon={SquareCode}
          tone="success"
          title={t('terminal.snippets.empty')}
          message={t('terminal.snippets.emptyMessage')}
          action={addAction}
        />
      ) : (
        <Section dividers="text">
          {snippets.map(snippet => {
            const { id, name, command } = snippet;
            return (
              <Row
                key={id}
                title={name || command}
                detail={name ? command : undefined}
                onPress={() => {
                  onClose();
                  onInsert(command);
                }}
                action={
                  <IconButton
                    icon={Pencil}
                    size={18}
                    label={t('terminal.snippets.editNamed', {
                      name: name || command,
                    })}
                    onPress={() => setEditedSnippet(snippet)}
                  />
                }
              />
            );
          })}
        </Section>
      )}
    </Sheet>
  );
}
