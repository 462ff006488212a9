import { MAX_IMPORT_BYTES } from '@groupware/core/imports';
import type { FileQuery, ReadChoices } from '@groupware/core/imports';
import { useMutation } from '@tanstack/react-query';
import { pickDocuments, readWhole } from '../helpers/pickFiles';
import { t } from '../i18n';
import { showToast } from '../stores/toast';
import { useAction } from './useAction';

/** A file, with how the user wants it read. */
export interface ChosenFile extends ReadChoices {
  name: string;
  bytes: ArrayBuffer;
}

export type Import<Result> = ReturnType<typeof useImport<Result>>;

/** Picks a file and previews it. Not a query, which would send the file again at every focus. */
export function useImport<Result>(
  send: (bytes: ArrayBuffer, query: FileQuery) => Promise<Result>,
  onDone: (result: Result) => unknown,
) {
  const preview = useMutation({
    mutationFn: ({ bytes, ...query }: ChosenFile) => send(bytes, { ...query, preview: 'true' }),
    gcTime: 0,
  });

  const choose = useAction(async () => {
    // Any type: phones label a sheet or a calendar file in many ways.
    const [file] = await pickDocuments();
    if (!file) return;
    if (file.size > MAX_IMPORT_BYTES) showToast(t('imports.tooLarge'), { isError: true });
    else preview.mutate({ name: file.name, bytes: await readWhole(file) });
  });

  const confirm = useAction(({ bytes, ...query }: ChosenFile) => send(bytes, query), {
    onDone(result) {
      preview.reset();
      onDone(result);
    },
  });

  return { file: preview.variables, preview, choose, confirm };
}
