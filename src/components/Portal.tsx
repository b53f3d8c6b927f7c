import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { ThemeScope, useScheme } from '../theme';

/** Adds or replaces the layer `id`, or removes it when `content` is null. */
type SetLayer = (id: string, content: ReactElement | null) => void;

const PortalContext = createContext<SetLayer>(() => {
  throw new Error('Portal must be rendered inside PortalHost');
});

interface PortalProps {
  children: ReactNode;
}

/** Draws portals above `children`. Only the top layer is exposed to screen readers. */
export function PortalHost({ children }: PortalProps): ReactElement {
  const [layers, setLayers] = useState(new Map<string, ReactElement>());
  const setLayer = useCallback<SetLayer>((id, content) => {
    setLayers(previous => {
      const next = new Map(previous);
      if (content === null) {
        next.delete(id);
      } else {
        next.set(id, content);
      }
      return next;
    });
  }, []);
  return (
    <PortalContext value={setLayer}>
      <View
        className="flex-1"
        collapsable={false}
        aria-hidden={layers.size > 0}
      >
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View
          key={id}
          className="absolute inset-0"
          collapsable={false}
          aria-hidden={index < layers.size - 1}
        >
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

/**
 * Renders `children` over the whole app, with the caller's theme and
 * navigation. Other contexts between the host and the caller are not visible.
 * It closes the keyboard of the screen below.
 */
export function Portal({ children }: PortalProps): null {
  const id = useId();
  const setLayer = useContext(PortalContext);
  const scheme = useScheme();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  // `children` mount one render later, so a field with `autoFocus` keeps its focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useLayoutEffect(() => {
    setLayer(
      id,
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <ThemeScope scheme={scheme}>{children}</ThemeScope>
        </NavigationRouteContext>
      </NavigationContext>,
    );
  }, [children, id, navigation, route, scheme, setLayer]);
  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);
  return null;
}
