import type { Month } from '@groupware/core/months';
import { addMonths, monthOf } from '@groupware/core/months';
import type { PayHistory } from '@groupware/core/payroll';
import { decimalsOf, payProfileChangesSchema, ratesIn } from '@groupware/core/payroll';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { changePayProfile, payHistoryQuery } from '../../api/payroll';
import { queryClient } from '../../api/queryClient';
import { workspaceQuery } from '../../api/workspace';
import { SelectField } from '../../components/form/ChoiceFields';
import { NumberField } from '../../components/form/NumberField';
import { FormSheet } from '../../components/form/Submit';
import { PersonHeading } from '../../components/PersonHeading';
import { changesFrom } from '../../helpers/formValues';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { currentDay, formatMonth } from '../../i18n/format';
import { present } from '../../stores/overlays';
import { showError } from '../../stores/toast';

const ITEMS = ['baseMonthly', 'hourlyOvertimeRate', 'deductionRate'] as const;
const MONTHS_EITHER_WAY = 12;

export async function openPayItemsForm(userId: string) {
  try {
    const [{ currency }, history] = await Promise.all([
      // With a stale currency, an amount could be saved a hundred times too large or too small.
      queryClient.fetchQuery({ ...workspaceQuery, staleTime: 0 }),
      queryClient.fetchQuery(payHistoryQuery(userId)),
    ]);
    await present((close) => (
      <PayItemsSheet userId={userId} history={history} currency={currency} close={() => close()} />
    ));
  } catch (error) {
    showError(error);
  }
}

/** The usual choice comes first. */
function monthOptions(defaultFrom: Month | null) {
  const around = Array.from({ length: 2 * MONTHS_EITHER_WAY + 1 }, (_, index) =>
    addMonths(monthOf(currentDay()), index - MONTHS_EITHER_WAY),
  );
  return [...new Set([defaultFrom, ...around])].map((value) => ({
    value,
    label: value ? formatMonth(value) : t('payroll.allMonths'),
  }));
}

/** What a form for a month starts from. */
const itemsIn = ({ changes }: PayHistory, month: Month | null, currency: string | null) =>
  ratesIn(changes, month ?? '', currency) ?? {
    baseMonthly: undefined,
    hourlyOvertimeRate: 0,
    deductionRate: 0,
  };

interface Props {
  userId: string;
  history: PayHistory;
  currency: string | null;
  close: () => void;
}

function PayItemsSheet({ userId, history, currency, close }: Props) {
  const { defaultFrom } = history;
  const form = useServerForm({
    schema: payProfileChangesSchema,
    defaultValues: { ...itemsIn(history, defaultFrom, currency), from: defaultFrom },
    send: ({ from = null, ...items }) =>
      changePayProfile(userId, { ...changesFrom(itemsIn(history, from, currency), items), from }),
    refreshes: ['payroll'],
    onSaved: close,
  });

  // Untouched items follow the month, or backdating one item would backdate the others too.
  const { control, getValues, setValue } = form;
  const from = useWatch({ control, name: 'from' }) ?? null;
  const shown = useRef(itemsIn(history, from, currency));
  useEffect(() => {
    const next = itemsIn(history, from, currency);
    for (const item of ITEMS)
      if (getValues(item) === shown.current[item]) setValue(item, next[item]);
    shown.current = next;
  }, [history, from, currency, getValues, setValue]);

  const money = {
    form,
    exponent: decimalsOf(currency),
    hint: currency ? t('payroll.inCurrency', { currency }) : t('payroll.inWholeUnits'),
  };
  return (
    <FormSheet form={form} title={t('payroll.payItems')} onClose={close}>
      <PersonHeading userId={userId} />
      <SelectField
        form={form}
        name="from"
        label={t('payroll.from')}
        options={monthOptions(defaultFrom)}
      />
      <NumberField {...money} name="baseMonthly" label={t('payroll.baseMonthly')} />
      <NumberField {...money} name="hourlyOvertimeRate" label={t('payroll.hourlyOvertimeRate')} />
      <NumberField
        form={form}
        name="deductionRate"
        exponent={-2}
        label={t('payroll.deductionRate')}
        hint={t('payroll.inPercent')}
      />
    </FormSheet>
  );
}
