import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Folder from 'lucide-react-native/icons/folder';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  IconButton,
  Row,
  Section,
  Text,
  useToast,
} from '../../components';
import { getErrorMessage } from '../../i18n/error-message';
import { formatRelativeTime } from '../../i18n/format';
import { useAppNavigation } from '../../navigation/hooks';
import { addDirectory, removeDirectory } from '../../phone-share/grant-actions';
import type { FolderGrant } from '../../phone-share/grants-slice';
import { APP_ROOT_NAME } from '../../phone-share/shared-path';
import { useServices } from '../../services';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** The first Files screen of this phone. */
export function SharedDirectories(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { platform } = useServices().deviceInfo;
  const grants = useAppSelector(state => state.folderGrants);
  const { deviceId, isReachable } = useAppSelector(state => state.thisPhone);
  const [grantToRemove, setGrantToRemove] = useState<FolderGrant>();

  function handleOpen(name: string): void {
    navigation.push('Files', {
      deviceId: deviceId!,
      path: name,
      breadcrumbs: [{ name, path: name }],
    });
  }

  async function handleAdd(brokenGrant?: FolderGrant): Promise<void> {
    try {
      if ((await dispatch(addDirectory(brokenGrant))) === 'duplicate') {
        showToast(t('folders.duplicate'));
      }
    } catch {
      showToast(t('folders.addFailed'), 'danger');
    }
  }

  function handleRemove({ id }: FolderGrant): void {
    setGrantToRemove(undefined);
    dispatch(removeDirectory(id)).catch((error: unknown) =>
      showToast(getErrorMessage(error), 'danger'),
    );
  }

  function renderGrant(grant: FolderGrant): ReactElement {
    const { id, displayName: name, isBroken, addedAt } = grant;
    return (
      <Row
        key={id}
        icon={isBroken ? FolderLock : Folder}
        tone={isBroken ? 'warning' : 'link'}
        title={name}
        status={isBroken ? 'warning' : undefined}
        detail={
          isBroken
            ? t('error.permission_lost')
            : t('folders.addedAt', { time: formatRelativeTime(addedAt) })
        }
        onPress={() => (isBroken ? void handleAdd(grant) : handleOpen(name))}
        action={
          <IconButton
            icon={CircleMinus}
            label={t('folders.remove', { name })}
            color="muted"
            size={20}
            onPress={() => setGrantToRemove(grant)}
          />
        }
      />
    );
  }

  return (
    <>
      <Section title={t('folders.title')}>
        <Row
          icon={Smartphone}
          tone="success"
          title={t('folders.app')}
          detail={t(`folders.app.${platform}`)}
          onPress={() => handleOpen(APP_ROOT_NAME)}
        />
        {grants.map(renderGrant)}
      </Section>
      <Text variant="detail" className="px-1">
        {t(isReachable ? 'folders.scope' : 'folders.scope.unreachable')}
      </Text>
      <Button
        icon={FolderPlus}
        label={t('folders.add')}
        className="mt-2"
        onPress={() => handleAdd()}
      />
      <ConfirmDialog
        visible={grantToRemove !== undefined}
        title={t('folders.remove.title', {
          name: grantToRemove?.displayName ?? '',
        })}
        message={t('folders.remove.message')}
        confirmLabel={t('common.remove')}
        destructive
        onConfirm={() => grantToRemove && handleRemove(grantToRemove)}
        onCancel={() => setGrantToRemove(undefined)}
      />
    </>
  );
}
