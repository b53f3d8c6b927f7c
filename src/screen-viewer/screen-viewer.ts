import type { HubSocket } from '../realtime/hub-socket';
import { ObservableValue } from '../utils/emitter';
import type { Size } from './geometry';
import { RemoteInput } from './remote-input';
import type { Scene } from './scene';
import { ScenePresenter } from './scene-presenter';
import { ScreenSession, type ScreenSettings } from './screen-session';

export interface ShownDisplay extends Size {
  id: string;
}

/** Everything behind one Screen Viewer: its session, the pictures on show, and its input. */
export class ScreenViewer {
  readonly session: ScreenSession;
  readonly presenter = new ScenePresenter(scene => this.session.reject(scene));
  readonly input = new RemoteInput(action => this.session.sendInput(action));
  /** The display in the shown picture. It changes only with the display or its resolution. */
  readonly display = new ObservableValue<ShownDisplay | null>(null);

  /** `lastScene` is shown until the first new picture has arrived. */
  constructor(
    socket: HubSocket,
    deviceId: string,
    settings: ScreenSettings,
    lastScene?: Scene,
  ) {
    this.session = new ScreenSession(socket, deviceId, settings);
    this.session.scenes.subscribe(this.presenter.present);
    this.session.status.subscribe(() => this.input.reset());
    this.presenter.presentation.subscribe(({ scene }) => {
      const display = this.display.get();
      if (
        scene &&
        (scene.displayId !== display?.id ||
          scene.width !== display.width ||
          scene.height !== display.height)
      ) {
        this.display.set({
          id: scene.displayId,
          width: scene.width,
          height: scene.height,
        });
      }
    });
    if (lastScene) {
      this.presenter.present(lastScene);
    }
  }
}
