import type { RepeatInput } from '@groupware/core/repeats';
import {
  formatRule,
  FREQUENCIES,
  NON_WORKING_DAY_CHOICES,
  parseRule,
  REPEAT_BASES,
  repeatSchema,
  untilDay,
  WEEKDAY_CODES,
} from '@groupware/core/repeats';
import { choice, day, listOf, text, wholeNumber } from '@groupware/core/validation';
import { useWatch } from 'react-hook-form';
import type { InferType } from 'yup';
import { ChoiceChip } from '../Chips';
import { ChipsField, DateTimeField, SelectField } from '../form/ChoiceFields';
import { Field } from '../form/Field';
import { NumberField } from '../form/NumberField';
import { FormSheet } from '../form/Submit';
import { Row } from '../Layout';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { weekdayName } from './wording';
import type { RepeatKind } from './wording';

const schema = repeatSchema.omit(['rule']).shape({
  frequency: choice(FREQUENCIES).required(),
  interval: wholeNumber(1, 999).required(),
  weekdays: listOf(text(2).required(), 7).required(),
  until: day().nullable(),
});
type Values = InferType<typeof schema>;

function toValues({ rule, from = 'due', nonWorkingDay = 'keep' }: RepeatInput): Values {
  const { FREQ = 'WEEKLY', INTERVAL = 1, BYDAY, UNTIL } = parseRule(rule) ?? {};
  return {
    frequency: FREQ,
    interval: Number(INTERVAL),
    weekdays: (FREQ === 'WEEKLY' && BYDAY?.split(',')) || [],
    until: UNTIL ? untilDay(UNTIL) : null,
    from,
    nonWorkingDay,
  };
}

/** Parts that this form has no field for, such as "the second Tuesday", stay with their unit. */
function toRepeat(
  { frequency, interval, weekdays, until, ...options }: Values,
  start: RepeatInput,
) {
  const was = parseRule(start.rule);
  const rule = formatRule({
    ...(was?.FREQ === frequency && was),
    FREQ: frequency,
    INTERVAL: interval > 1 ? String(interval) : undefined,
    ...(frequency === 'WEEKLY' && {
      BYDAY: WEEKDAY_CODES.filter((code) => weekdays.includes(code)).join(','),
    }),
    UNTIL: until?.replace(/-/g, ''),
  });
  return { rule, ...options };
}

export const openCustomRepeat = (kind: RepeatKind, start?: RepeatInput | null) =>
  present<RepeatInput>((close) => (
    <CustomRepeatSheet kind={kind} start={start ?? { rule: 'FREQ=WEEKLY' }} close={close} />
  ));

interface Props {
  kind: RepeatKind;
  start: RepeatInput;
  close: (repeat?: RepeatInput) => void;
}

function CustomRepeatSheet({ kind, start, close }: Props) {
  const form = useServerForm({
    schema,
    defaultValues: toValues(start),
    send: (values) => Promise.resolve(toRepeat(values, start)),
    onSaved: (repeat) => close(kind === 'todo' ? repeat : { rule: repeat.rule }),
  });
  const [frequency, weekdays] = useWatch({
    control: form.control,
    name: ['frequency', 'weekdays'],
  });
  const toggle = (code: string) =>
    form.setValue(
      'weekdays',
      weekdays.includes(code) ? weekdays.filter((other) => other !== code) : [...weekdays, code],
    );

  return (
    <FormSheet form={form} title={t('repeats.title')} label={t('common.done')} onClose={close}>
      <NumberField form={form} name="interval" label={t('repeats.interval')} />
      <ChipsField
        form={form}
        name="frequency"
        label={t('repeats.unit')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`repeats.units.${value}`) }))}
      />
      {frequency === 'WEEKLY' && (
        <Field label={t('repeats.weekdays')}>
          <Row wrap style={{ rowGap: 0 }}>
            {WEEKDAY_CODES.map((code) => (
              <ChoiceChip
                key={code}
                label={weekdayName(code)}
                chosen={weekdays.includes(code)}
                onPress={() => toggle(code)}
              />
            ))}
          </Row>
        </Field>
      )}
      {kind === 'todo' && (
        <>
          <ChipsField
            form={form}
            name="from"
            label={t('repeats.from')}
            options={REPEAT_BASES.map((value) => ({ value, label: t(`repeats.bases.${value}`) }))}
          />
          <SelectField
            form={form}
            name="nonWorkingDay"
            label={t('repeats.nonWorkingDay')}
            options={NON_WORKING_DAY_CHOICES.map((value) => {
              return { value, label: t(`repeats.choices.${value}`) };
            })}
          />
        </>
      )}
      <DateTimeField form={form} name="until" mode="date" label={t('repeats.end')} nullable />
    </FormSheet>
  );
}
