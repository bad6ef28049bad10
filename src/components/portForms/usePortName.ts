import { formatPortName, getPortPath } from '../../store/model/paths';
import { useInventoryQuery } from '../../store/state/hooks';

/** Returns undefined if `portId` is empty or its port no longer exists. */
export function usePortName(portId: string | undefined): string | undefined {
  const path = useInventoryQuery(getPortPath, portId);
  return path && formatPortName(path);
}
