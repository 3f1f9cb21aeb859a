import { useEffect, useState } from 'react';
import { useServices } from '../../services/services';

/** It only chooses the text of a failure: a hub's own Wi-Fi works without internet, so every request is tried. */
export function useIsConnected(): boolean {
  const { device } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => device.subscribeToConnectivity(setIsConnected), [device]);
  return isConnected;
}
