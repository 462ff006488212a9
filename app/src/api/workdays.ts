import type { HolidayChanges, NewHoliday } from '@groupware/core/workdays';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { fetchAll } from './paged';
import { SAVED_OFFLINE } from './queryClient';

export const holidaysQuery = (year: number) =>
  queryOptions({
    ...SAVED_OFFLINE,
    queryKey: ['holidays', year],
    queryFn: () => fetchAll('GET /holidays', { query: { year: String(year) } }),
  });

export const addHoliday = (holiday: NewHoliday, idempotencyKey: string) =>
  call('POST /holidays', { body: holiday, idempotencyKey });

export const changeHoliday = (id: string, changes: HolidayChanges) =>
  call('PATCH /holidays/:id', { params: { id }, body: changes });

export const removeHoliday = (id: string) => call('DELETE /holidays/:id', { params: { id } });

export const regionsQuery = (country: string | null) =>
  queryOptions({
    queryKey: ['holidays', 'regions', country],
    queryFn: () => fetchAll('GET /holidays/regions'),
  });
