import type { ScreenViewer } from '../../../screen-viewer/screen-viewer';
import { useRuntime } from '../../../store/hooks';
import { createDataUri } from '../../../utils/bytes';

const MIME_TYPE = 'image/jpeg';

/** Returns a function that opens the share sheet with the display at its full resolution. */
export function useShareScreenshot(
  viewer: ScreenViewer,
  isPhone: boolean,
): () => Promise<void> {
  const { services, activity } = useRuntime();
  return async () => {
    // A phone sends each picture whole, as one image.
    const shownJpeg =
      viewer.presenter.presentation.get().scene?.layers[0].images[0]?.jpeg;
    const jpeg =
      isPhone && shownJpeg
        ? shownJpeg
        : (await viewer.session.getStream().request('screen:capture', {})).data;
    const name = `screenshot-${new Date().toISOString().replace(/\D/g, '').slice(0, 14)}.jpg`;
    await activity.runSystemDialog(() =>
      services.shareSheet.shareFile({
        uri: createDataUri(MIME_TYPE, jpeg),
        name,
        mimeType: MIME_TYPE,
      }),
    );
  };
}
