import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateBookmarkMutation } from '../../../api/generated/endpoints';
import { getSyncedUrl, parseAddress } from '../../../browser/address';
import { Button, Sheet, TextField, useToast } from '../../../components';
import { getErrorMessage } from '../../../i18n/error-message';

interface AddBookmarkSheetProps {
  initialValues: { title: string; address: string; folder: string };
  onClose: () => void;
}

export function AddBookmarkSheet({
  initialValues,
  onClose,
}: AddBookmarkSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [createBookmark] = useCreateBookmarkMutation();
  const [title, setTitle] = useState(initialValues.title);
  const [address, setAddress] = useState(initialValues.address);
  const [folder, setFolder] = useState(initialValues.folder);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleSave(): Promise<void> {
    const parsed = parseAddress(address);
    const url = parsed.kind === 'url' ? getSyncedUrl(parsed.url) : null;
    if (url === null) {
      setErrorMessage(t('bookmarks.invalidAddress'));
      return;
    }
    const { error } = await createBookmark({
      bookmarkInput: { url, title, folder },
    });
    if (error) {
      setErrorMessage(getErrorMessage(error));
    } else {
      onClose();
      showToast(t('bookmarks.added'), 'success');
    }
  }

  return (
    <Sheet
      visible
      title={t('bookmarks.add')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <TextField
        showLabel
        label={t('bookmarks.field.title')}
        value={title}
        onChangeText={setTitle}
      />
      <TextField
        showLabel
        label={t('browser.address')}
        value={address}
        onChangeText={text => {
          setAddress(text);
          setErrorMessage(undefined);
        }}
        error={errorMessage}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        showLabel
        label={t('bookmarks.field.folder')}
        value={folder}
        onChangeText={setFolder}
        hint={t('bookmarks.field.folderHint')}
      />
    </Sheet>
  );
}
