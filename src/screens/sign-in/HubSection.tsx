import Pencil from 'lucide-react-native/icons/pencil';
import Server from 'lucide-react-native/icons/server';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { formatHubUrl } from '../../auth/hub-url';
import type { HubCheck } from '../../auth/useHubCheck';
import {
  Button,
  Icon,
  Row,
  Section,
  Sheet,
  useAnnouncement,
} from '../../components';
import { useAppSelector } from '../../store/hooks';
import { describeHubCheck } from './hub-status';
import { HubForm } from './HubForm';

/** Below this width, in points at the default text size, the address needs the tile's room. */
const MIN_WIDTH_FOR_TILE = 360;

export function HubSection(hubCheck: HubCheck): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const host = useAppSelector(state => formatHubUrl(state.hub.url));
  const [isEditing, setIsEditing] = useState(false);
  const status = describeHubCheck(hubCheck.result);
  useAnnouncement(status.title);
  return (
    <>
      <Section title={t('auth.hub.section')} footer={status.detail}>
        <Row
          icon={width / fontScale >= MIN_WIDTH_FOR_TILE ? Server : undefined}
          title={host}
          status={status.tone}
          detail={status.title}
          accessibilityLabel={t('auth.hub.edit', {
            host,
            status: status.title,
          })}
          onPress={() => setIsEditing(true)}
          accessory={<Icon icon={Pencil} color="muted" size={16} />}
          action={
            <Button
              label={t('auth.hub.test')}
              variant="plain"
              className="pr-1"
              disabled={hubCheck.result === undefined}
              onPress={hubCheck.repeatCheck}
            />
          }
        />
      </Section>
      <Sheet
        visible={isEditing}
        title={t('auth.hub.section')}
        onClose={() => setIsEditing(false)}
      >
        <HubForm {...hubCheck} onDone={() => setIsEditing(false)} />
      </Sheet>
    </>
  );
}
