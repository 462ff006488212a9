import type { InferType } from 'yup';
import { pageFields } from '../api';
import { day, decimal, filledText, flag, id, month, shape, timeOfDay } from '../validation';

const EQUATOR_METRES = 40_075_000;

export const clockInSchema = shape({
  lat: decimal(-90, 90).nullable(),
  lng: decimal(-180, 180).nullable(),
  accuracy: decimal(0, EQUATOR_METRES).nullable(),
}).test({
  message: 'Send both lat and lng, or neither.',
  skipAbsent: true,
  test: ({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'),
});
export type ClockIn = InferType<typeof clockInSchema>;

export const attendanceQuerySchema = shape({ ...pageFields, month: month(), userId: id() });
export type AttendanceQuery = InferType<typeof attendanceQuerySchema>;

export const personMonthSchema = shape({ month: month().required(), userId: id() });
export type PersonMonth = InferType<typeof personMonthSchema>;

export const proposalSchema = shape({ outTime: timeOfDay().required() });
export type Proposal = InferType<typeof proposalSchema>;

/** Times are those of the day's record, or else the workspace's. An `outTime` before `inTime` falls on the next day. */
export const correctionSchema = shape({
  userId: id().required(),
  date: day().required(),
  inTime: timeOfDay().required(),
  outTime: timeOfDay().nullable(),
  note: filledText(500).required(),
  /** Answers 409, with the `current` record, if the day already has one. */
  onlyIfNew: flag(),
});
export type Correction = InferType<typeof correctionSchema>;
