import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/600.css';
import '@fontsource/roboto/700.css';
import '../../global.css';
import './preview.css';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { Dimensions, useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createPreviewServices } from './services';
import { exposeControls } from './services/controls';

const NOTCH_PORTRAIT = { top: 47, right: 0, bottom: 34, left: 0 };
const NOTCH_LANDSCAPE = { top: 0, right: 47, bottom: 21, left: 47 };
const HOME_BUTTON_PORTRAIT = { top: 20, right: 0, bottom: 0, left: 0 };

/** Returns the insets of a phone with a screen of this size. */
function getInsets(width: number, height: number): EdgeInsets {
  if (width > height) {
    return NOTCH_LANDSCAPE;
  }
  return height < 700 ? HOME_BUTTON_PORTRAIT : NOTCH_PORTRAIT;
}

/** react-native-web reports a `fontScale` of 1, and reads the window's size again on each resize. */
function exposeFontScale(): void {
  let fontScale = 1;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = fontScale;
  });
  exposeControls({
    setFontScale(value) {
      fontScale = value;
      visualViewport?.dispatchEvent(new Event('resize'));
    },
  });
}

exposeFontScale();
const services = createPreviewServices();

function Preview(): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={getInsets(width, height)}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

createRoot(document.getElementById('root')!).render(<Preview />);
