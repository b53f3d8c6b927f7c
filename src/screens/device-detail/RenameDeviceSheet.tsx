import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../../api/types';
import { Button, Sheet, TextField, useSubmission } from '../../components';
import { renameDevice } from '../../devices/device-actions';
import { validateDeviceName } from '../../devices/device-name';
import { useAppDispatch } from '../../store/hooks';

interface RenameDeviceSheetProps {
  device: Device;
  onClose: () => void;
}

/** Open while it is mounted. */
export function RenameDeviceSheet({
  device,
  onClose,
}: RenameDeviceSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [name, setName] = useState(device.name);
  const nameError = validateDeviceName(name);
  const { submit, isSubmitting, error } = useSubmission(async () => {
    if (nameError === undefined) {
      await dispatch(renameDevice(device.id, name));
      onClose();
    }
  });
  return (
    <Sheet visible title={t('devices.rename.title')} onClose={onClose}>
      <TextField
        label={t('devices.rename.field')}
        value={name}
        onChangeText={setName}
        error={nameError ?? error}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={submit}
      />
      <Button
        label={t('common.save')}
        disabled={nameError !== undefined}
        busy={isSubmitting}
        onPress={submit}
      />
    </Sheet>
  );
}
