import { useEffect, useMemo } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useSession } from '../context/session';
import { unsentWork } from '../helpers/storage';

/** Keeps a form's values on the device as they are typed. Gives the function that drops them. */
export function useDraft<Values extends FieldValues>(
  { reset, subscribe }: UseFormReturn<Values>,
  name: string | undefined,
) {
  const userId = useSession().identity?.user.id;
  const draft = useMemo(
    () => (name && userId ? unsentWork<Values>(userId, `draft/${name}`) : null),
    [name, userId],
  );

  useEffect(() => {
    if (!draft) return;
    let typed = false;
    void draft.read().then((values) => {
      if (values && !typed) reset(values, { keepDefaultValues: true });
    });
    return subscribe({
      formState: { values: true },
      callback({ values, name: changedField }) {
        if (!changedField) return;
        typed = true;
        void draft.write(values);
      },
    });
  }, [draft, reset, subscribe]);

  return () => void draft?.remove();
}
