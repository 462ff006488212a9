import type { InferType } from 'yup';
import type { Day } from '../time';
import {
  day,
  decimal,
  filledText,
  flag,
  listOf,
  shape,
  text,
  textThat,
  timeZone,
  wholeNumber,
} from '../validation';

export const workSiteSchema = shape({
  name: text(100),
  lat: decimal(-90, 90).required(),
  lng: decimal(-180, 180).required(),
  /** In metres. */
  radius: wholeNumber(10, 100_000).required(),
});
export type WorkSite = InferType<typeof workSiteSchema>;

export interface Workspace {
  id: string;
  name: string;
  /** What people type to sign in. */
  code: string;
  mfaRequired: boolean;
  /** The day on which `mfaRequired` will come on, in the workspace's zone. */
  mfaRequiredFrom: Day | null;
  ownMobileEditable: boolean;
  workSites: WorkSite[];
  payDay: number;
  /** Days of the week; 0 is Sunday. */
  workingDays: number[];
  timeZone: string;
  country: string | null;
  /** The part of the country whose public holidays apply, such as `ENG`. */
  region: string | null;
  currency: string | null;
}

export const companyName = () => filledText(100);

export const countryCode = () =>
  textThat((code) => /^[A-Z]{2}$/.test(code), 'Enter a two-letter country code, such as DE.');

export const currencyCode = () =>
  textThat((code) => /^[A-Z]{3}$/.test(code), 'Enter a three-letter currency code, such as EUR.');

const workspaceSettingsSchema = shape({
  name: companyName(),
  mfaRequired: flag(),
  mfaRequiredFrom: day().nullable(),
  ownMobileEditable: flag(),
  workSites: listOf(workSiteSchema, 100),
  payDay: wholeNumber(1, 28),
  workingDays: listOf(wholeNumber(0, 6).required(), 7).min(1),
  timeZone: timeZone(),
  country: countryCode().nullable(),
  region: filledText(20).nullable(),
  currency: currencyCode().nullable(),
});
export type WorkspaceSettings = InferType<typeof workspaceSettingsSchema>;

export const workspaceChangesSchema = workspaceSettingsSchema.shape({
  /** Settings as they were last seen. If one has changed since, the answer is 409. */
  expected: workspaceSettingsSchema.optional(),
});
export type WorkspaceChanges = InferType<typeof workspaceChangesSchema>;
