import { useEffect, useState } from 'react';
import type { PhotoPermission } from '../../services/photoLibrary';
import { useServices } from '../../services/services';

/** Reads the permission again when the user returns from the system settings. */
export function usePhotoPermission(): PhotoPermission {
  const { device, photoLibrary } = useServices();
  const [permission, setPermission] = useState<PhotoPermission>('undetermined');

  useEffect(() => {
    const readPermission = (): void => void photoLibrary.getPermission().then(setPermission);
    readPermission();
    return device.subscribeToForeground((isInForeground) => isInForeground && readPermission());
  }, [device, photoLibrary]);

  return permission;
}
