import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, ConfirmDialog, Sheet, TextField } from '../../../components';
import { useAppDispatch } from '../../../store/hooks';
import { undoSmartPunctuation } from '../../../utils/smart-punctuation';
import { deleteSnippet, saveSnippet } from '../../../terminal/terminal-slice';
import type { Snippet } from '../../../terminal/terminal-slice';
import { MONOSPACE_FONTS } from '../../../theme';

const MAX_NAME_LENGTH = 60;

interface SnippetEditorProps {
  /** A new snippet has no command yet. */
  snippet: Snippet;
  onDone(): void;
}

export function SnippetEditor({
  snippet,
  onDone,
}: SnippetEditorProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [name, setName] = useState(snippet.name);
  const [command, setCommand] = useState(snippet.command);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [question, setQuestion] = useState<'delete' | 'discard' | null>(null);
  const isNew = snippet.command === '';
  const isChanged = name !== snippet.name || command !== snippet.command;
  const isValid = command.trim() !== '';

  function handleSave(): void {
    setWasSubmitted(true);
    if (isValid) {
      dispatch(saveSnippet({ id: snippet.id, name: name.trim(), command }));
      onDone();
    }
  }

  function handleConfirm(): void {
    if (question === 'delete') {
      dispatch(deleteSnippet(snippet.id));
    }
    onDone();
  }

  return (
    <>
      <Sheet
        visible
        title={t(isNew ? 'terminal.snippets.add' : 'terminal.snippets.edit')}
        onClose={() => (isChanged ? setQuestion('discard') : onDone())}
        footer={
          <>
            <Button label={t('common.save')} onPress={handleSave} />
            {!isNew && (
              <Button
                variant="secondary"
                label={t('common.delete')}
                onPress={() => setQuestion('delete')}
              />
            )}
          </>
        }
      >
        <TextField
          showLabel
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          spellCheck={false}
          label={t('terminal.snippets.command')}
          value={command}
          style={styles.command}
          error={
            wasSubmitted && !isValid
              ? t('terminal.snippets.commandMissing')
              : undefined
          }
          onChangeText={text => setCommand(undoSmartPunctuation(text))}
        />
        <TextField
          showLabel
          label={t('terminal.snippets.name')}
          maxLength={MAX_NAME_LENGTH}
          value={name}
          onChangeText={setName}
        />
      </Sheet>
      {question && (
        <ConfirmDialog
          visible
          destructive
          title={t(`terminal.snippets.${question}Title`)}
          message={name || command}
          confirmLabel={t(
            question === 'delete'
              ? 'common.delete'
              : 'terminal.snippets.discard',
          )}
          onConfirm={handleConfirm}
          onCancel={() => setQuestion(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  command: { fontFamily: MONOSPACE_FONTS.regular },
});
