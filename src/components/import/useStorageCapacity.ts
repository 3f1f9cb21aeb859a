import { useEffect, useState } from 'react';
import type { StorageCapacity } from '../../services/containerFiles';
import { useServices } from '../../services/services';

/** Null until it is known. It is read again on a return to the app, because the user may have freed space. */
export function useStorageCapacity(): StorageCapacity | null {
  const { device, files } = useServices();
  const [capacity, setCapacity] = useState<StorageCapacity | null>(null);

  useEffect(() => {
    const readCapacity = (): void => void files.getCapacity().then(setCapacity, () => setCapacity(null));
    readCapacity();
    return device.subscribeToForeground((isInForeground) => isInForeground && readCapacity());
  }, [device, files]);

  return capacity;
}
