import type { WorkspaceChanges } from '@groupware/core/workspace';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import type { Path } from 'react-hook-form';
import type { ServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { regionCodes, regionName } from '../../i18n/regions';
import type { RegionPart } from '../../i18n/regions';
import { SelectField } from './ChoiceFields';

type Region = Pick<WorkspaceChanges, RegionPart>;

/** A workspace's time zone, country and currency. */
export const RegionFields = <Values extends Region>({ form }: { form: ServerForm<Values> }) => (
  <>
    <RegionField form={form} part="timeZone" />
    <RegionField form={form} part="country" hint={t('onboarding.countryHint')} />
    <RegionField form={form} part="currency" hint={t('onboarding.currencyHint')} />
  </>
);

interface Props<Values extends Region> {
  form: ServerForm<Values>;
  part: RegionPart;
  hint?: string;
}

function RegionField<Values extends Region>({ form, part, hint }: Props<Values>) {
  const name = part as Path<Values>;
  const current: Region[RegionPart] = useWatch({ control: form.control, name });
  const options = useMemo(() => optionsFor(part, current), [part, current]);
  const label = t(`onboarding.${part}`);
  return <SelectField form={form} name={name} label={label} hint={hint} options={options} />;
}

/** The present choice comes first, also if it is an older name that the list lacks. */
function optionsFor(part: RegionPart, current?: string | null) {
  const hasCode = part !== 'timeZone';
  const optionFor = (value: string) => ({
    value,
    label: regionName(part, value),
    hint: hasCode ? value : undefined,
  });
  return [
    ...(current ? [optionFor(current)] : []),
    ...(hasCode ? [{ value: null, label: t('common.none') }] : []),
    ...regionCodes(part)
      .filter((code) => code !== current)
      .map(optionFor)
      .sort((one, other) => (one.label < other.label ? -1 : 1)),
  ];
}
