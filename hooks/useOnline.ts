import { useEffect, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';

export function useOnline(): boolean {
  const { network } = useDevice();
  const [online, setOnline] = useState(true);
  useEffect(() => network.watch(setOnline), [network]);
  return online;
}
