import { useEffect, useState } from 'react';
import { stored } from '../../helpers/storage';

/** The last letters of the unconfirmed key that this device showed: too few to make a code. */
const shownEnding = stored<string>('shownKeyEnding');

export const forgetShownKey = () => shownEnding.remove();

/** True if this device has shown another key, which may already be in an authenticator app. */
export function useKeyHasChanged(key: string) {
  const ending = key.slice(-4);
  const [changedTo, setChangedTo] = useState<string>();
  useEffect(() => {
    void shownEnding.read().then(async (earlier) => {
      if (earlier !== null && earlier !== ending) setChangedTo(ending);
      await shownEnding.write(ending);
    });
  }, [ending]);
  return changedTo === ending;
}
