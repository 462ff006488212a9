import type { PersonRef } from '@groupware/core/people';
import { useQueries } from '@tanstack/react-query';
import { personQuery } from '../api/people';

/** Names for the few ids that a form holds. Each reads "…" until it is known. */
export const useNames = (ids: string[]): PersonRef[] =>
  useQueries({ queries: ids.map(personQuery) }).map(({ data }, index) => ({
    id: ids[index] ?? '',
    name: data?.name ?? '…',
  }));
