import type { Devices } from '@groupware/core/meetings';
import { useEffect, useState } from 'react';
import { mayUse } from '../../helpers/camera';

/** Whether a device may be used, asked once it is wanted. Setting it to undefined asks again. */
export function usePermission(device: keyof Devices, isWanted: boolean) {
  const [isAllowed, setAllowed] = useState<boolean>();
  useEffect(() => {
    if (isWanted && isAllowed === undefined)
      mayUse(device).then(setAllowed, () => setAllowed(false));
  }, [device, isWanted, isAllowed]);
  return { isAllowed, setAllowed };
}
