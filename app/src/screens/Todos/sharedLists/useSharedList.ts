import { useQuery } from '@tanstack/react-query';
import { sharedListQuery } from '../../../api/sharedLists';

/** A to-do's list, if it has one and that has loaded. */
export const useSharedList = (id: string | null | undefined) =>
  useQuery({ ...sharedListQuery(id ?? ''), enabled: Boolean(id) }).data;
