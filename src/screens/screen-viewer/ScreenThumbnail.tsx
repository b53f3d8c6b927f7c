import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DeviceSlotProps } from '../../navigation/types';
import {
  getFitScale,
  getPlacement,
  type Size,
} from '../../screen-viewer/geometry';
import { lastPictures } from '../../screen-viewer/last-pictures';
import { mountScene } from '../../screen-viewer/scene-presenter';
import { useObservable } from '../../store/hooks';
import { SceneLayers } from './components/SceneLayers';

/** The device's last picture on Device Detail. A wide picture fills the card, and a tall one fits in it. */
export function ScreenThumbnail({
  device,
}: DeviceSlotProps): ReactElement | null {
  const { t } = useTranslation();
  const scene = useObservable(lastPictures)[device.id]?.scene;
  const [card, setCard] = useState<Size>({ width: 0, height: 0 });
  if (!scene) {
    return null;
  }
  const size = { width: scene.width, height: scene.height };
  const scale =
    size.width > size.height
      ? Math.max(card.width / size.width, card.height / size.height)
      : getFitScale(size, card);
  const width = size.width * scale;
  const height = size.height * scale;
  const target = {
    x: (card.width - width) / 2,
    y: (card.height - height) / 2,
    width,
    height,
  };
  return (
    <View
      role="img"
      aria-label={t('screen.card.lastPicture')}
      className="absolute inset-0 overflow-hidden bg-black"
      onLayout={event => setCard(event.nativeEvent.layout)}
    >
      {card.width > 0 && (
        <View
          className="absolute left-0 top-0"
          style={{ ...size, transform: getPlacement(size, target) }}
        >
          <SceneLayers layers={mountScene(scene, true)} />
        </View>
      )}
    </View>
  );
}
