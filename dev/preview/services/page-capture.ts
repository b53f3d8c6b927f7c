import type {
  CapturedFrame,
  ScreenCapture,
} from '../../../src/services/phone-share';
import { Emitter } from '../../../src/utils/emitter';
import { createPlatformError } from '../../../test/services/memory-directory-access';

const INDICATOR_STYLE =
  'position:fixed;top:2px;right:2px;width:10px;height:10px;padding:0;border:0;border-radius:5px;background:red';

/** Returns the app's views as an SVG. It omits web fonts, typed text and scroll positions. */
function serializePage(): string {
  const style = document.createElement('style');
  style.textContent = Array.from(document.styleSheets)
    .flatMap(sheet => Array.from(sheet.cssRules, rule => rule.cssText))
    .join('');
  const serializer = new XMLSerializer();
  const content = [style, document.getElementById('root')!]
    .map(node => serializer.serializeToString(node))
    .join('');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${innerWidth}" height="${innerHeight}"><foreignObject width="100%" height="100%">${content}</foreignObject></svg>`;
}

/** A confirm dialog stands in for the consent, and a red dot for the system's indicator. */
export class PageCapture implements ScreenCapture {
  private readonly stops = new Emitter();
  private readonly indicator = document.createElement('button');
  private lastSvg?: string;

  readonly onCaptureStop = this.stops.subscribe;

  constructor() {
    this.indicator.ariaLabel = 'System recording indicator';
    this.indicator.style.cssText = INDICATOR_STYLE;
    this.indicator.onclick = () => {
      this.stopCapture();
      this.stops.emit();
    };
  }

  async startCapture(): Promise<void> {
    // eslint-disable-next-line no-alert
    if (!confirm('Allow Reachdeck to record the screen?')) {
      throw createPlatformError('consent_refused');
    }
    this.lastSvg = undefined;
    document.body.append(this.indicator);
  }

  stopCapture(): void {
    this.indicator.remove();
  }

  async captureFrame(
    maxLength: number,
    quality: number,
  ): Promise<CapturedFrame | null> {
    const svg = serializePage();
    if (svg === this.lastSvg) {
      return null;
    }
    this.lastSvg = svg;
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
    await image.decode();
    const scale = maxLength / Math.max(image.width, image.height);
    const width = Math.round(image.width * scale);
    const height = Math.round(image.height * scale);
    const canvas = Object.assign(document.createElement('canvas'), {
      width,
      height,
    });
    canvas.getContext('2d')!.drawImage(image, 0, 0, width, height);
    const base64 = canvas.toDataURL('image/jpeg', quality).split(',')[1]!;
    return { base64, width, height };
  }
}
