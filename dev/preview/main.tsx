import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/600.css';
import '@fontsource/roboto/700.css';
import '../../global.css';
import './preview.css';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import type { EdgeInsets } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createPreviewServices } from './services';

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
