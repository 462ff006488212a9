import type { ImportQuery } from '@groupware/core/todos/transfer';
import { IMPORT_LIMITS } from '@groupware/core/todos/transfer';
import { useMutation } from '@tanstack/react-query';
import { importTodos } from '../../api/todoTransfer';
import { showToast } from '../../stores/toast';
import { pickDocuments, readWhole } from '../../helpers/pickFiles';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

/** A file, with how the user wants it read. */
export interface ChosenFile extends Pick<ImportQuery, 'encoding' | 'dateOrder'> {
  name: string;
  bytes: ArrayBuffer;
}

/** Picks a file and previews it. Not a query, which would send the file again at every focus. */
export function useImport(onAdded: () => unknown) {
  const preview = useMutation({
    mutationFn: ({ bytes, ...query }: ChosenFile) =>
      importTodos(bytes, { ...query, preview: 'true' }),
    gcTime: 0,
  });

  const choose = useAction(async () => {
    // Any type: phones label a CSV or a calendar file in many ways.
    const [file] = await pickDocuments();
    if (!file) return;
    if (file.size > IMPORT_LIMITS.bytes) showToast(t('todoTransfer.tooLarge'), { isError: true });
    else preview.mutate({ name: file.name, bytes: await readWhole(file) });
  });

  const add = useAction(({ bytes, ...query }: ChosenFile) => importTodos(bytes, query), {
    onDone({ added }) {
      showToast(t('todoTransfer.added', { count: added }));
      onAdded();
    },
  });

  return { file: preview.variables, preview, choose, add };
}
