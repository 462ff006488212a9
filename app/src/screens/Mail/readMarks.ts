import { failedWith } from '../../api/errors';
import { markMailRead, showMailRead } from '../../api/mail';
import { refresh } from '../../api/queryClient';
import { useIdentity } from '../../context/session';
import { readUnsentWork, unsentWork } from '../../helpers/storage';
import { useLiveEvent } from '../../hooks/useLiveEvent';

const PREFIX = 'mailRead/';

/** Offline, the mark waits on the device for the next connection. */
export async function markOpened(userId: string, mailId: string) {
  const waiting = unsentWork<true>(userId, PREFIX + mailId);
  try {
    await markMailRead(mailId, true);
  } catch (error) {
    if (!failedWith(error, 'not_found')) {
      showMailRead(mailId);
      return waiting.write(true);
    }
  }
  await Promise.all([waiting.remove(), refresh('mail')]);
}

export function MailBackground() {
  const { user } = useIdentity();
  useLiveEvent('open', async () => {
    for (const [mailId] of await readUnsentWork(user.id, PREFIX)) await markOpened(user.id, mailId);
  });
  return null;
}
