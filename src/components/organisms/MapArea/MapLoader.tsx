import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { MapCanvasProps } from '@/adapters/map';

import MapPinOffIcon from 'lucide-react-native/icons/map-pin-off';
import { useCallback, useEffect, useState } from 'react';

import { MapNotice } from './MapNotice';
import { PinIcon } from './PinIcon';

const LOAD_TIMEOUT_MS = 15_000;

interface Props extends Omit<MapCanvasProps, 'onLoaded' | 'PinIcon'> {
  Canvas: ComponentType<MapCanvasProps>;
  /** Controls that are hidden with the map. */
  children?: ReactNode;
}

/** Google Maps reports no tile errors, so a timeout detects them. A late load clears the notice. */
export function MapLoader({ Canvas, children, ...canvasProps }: Props): ReactElement {
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const handleLoaded = useCallback(() => setIsLoaded(true), []);
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      <Canvas {...canvasProps} onLoaded={handleLoaded} PinIcon={PinIcon} />
      {hasTimedOut && !isLoaded ? (
        <MapNotice icon={MapPinOffIcon} message="The map could not be loaded." />
      ) : (
        children
      )}
    </>
  );
}
