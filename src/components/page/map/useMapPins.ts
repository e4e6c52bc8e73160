import {useEffect, useMemo, useState} from 'react';
import {listPins} from '../../../domain/map/listPins';
import {useDirectory} from '../../../hooks/dataset/useDirectory';

export function useMapPins() {
  const directory = useDirectory();
  const [isSurfaceReady, setIsSurfaceReady] = useState(false);

  // Mounting the surface builds the cluster index on the JS thread, so the rest of the screen is drawn first.
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setIsSurfaceReady(true));
    return () => cancelAnimationFrame(frameId);
  }, []);

  const pins = useMemo(() => listPins(directory), [directory]);

  return {pins, isSurfaceReady, getPinLabel: (pinIndex: number) => directory.getLocale(pinIndex).name};
}
