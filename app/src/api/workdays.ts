import type { Holiday, HolidayChanges, NewHoliday } from '@groupware/core/workdays';
import { queryOptions } from '@tanstack/react-query';
import { http } from './client';
import { fetchAll } from './paged';

export const holidaysQuery = (year: number) =>
  queryOptions({
    queryKey: ['holidays', year],
    queryFn: () => fetchAll<Holiday>('/holidays', { year }),
  });

export const addHoliday = (holiday: NewHoliday, idempotencyKey: string) =>
  http.post<Holiday>('/holidays', holiday, idempotencyKey);

export const changeHoliday = (id: string, changes: HolidayChanges) =>
  http.patch<Holiday>(`/holidays/${id}`, changes);

export const removeHoliday = (id: string) => http.delete<Holiday>(`/holidays/${id}`);
