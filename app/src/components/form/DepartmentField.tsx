import type { Department } from '@groupware/core/people';
import { newDepartmentSchema } from '@groupware/core/people';
import { useQuery } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { createDepartment, departmentsQuery } from '../../api/people';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { present } from '../overlays/overlayStore';
import { chooseOne } from '../overlays/prompts';
import { Field, useField } from './Field';
import type { FieldProps } from './Field';
import { PickerBox } from './PickerBox';
import { FormSheet } from './Submit';
import { TextField } from './TextFields';

const ADD_NEW = 'new';

/** For HR and admins: a department, none, or one that is added on the spot. */
export function DepartmentField<Values extends FieldValues>(
  props: FieldProps<Values> & { noneLabel?: string },
) {
  const { value = null, setValue, frame } = useField<string, Values>(props);
  const departments = useQuery(departmentsQuery).data ?? [];
  const options = [
    { value: null, label: props.noneLabel ?? t('people.noDepartment') },
    ...departments.map(({ id, name }) => ({ value: id, label: name })),
    { value: ADD_NEW, label: t('people.newDepartment'), icon: 'add' as const },
  ];

  async function choose() {
    const option = await chooseOne<string | null>(props.label, options, value);
    if (!option) return;
    if (option.value !== ADD_NEW) return setValue(option.value);
    const added = await present<Department>((close) => <NewDepartmentSheet close={close} />);
    if (added) setValue(added.id);
  }

  return (
    <Field {...frame}>
      <PickerBox
        label={props.label}
        value={options.find((option) => option.value === value)?.label}
        onPress={choose}
      />
    </Field>
  );
}

function NewDepartmentSheet({ close }: { close: (added?: Department) => void }) {
  const form = useServerForm({
    schema: newDepartmentSchema,
    defaultValues: { name: '' },
    send: createDepartment,
    onSaved: close,
  });
  return (
    <FormSheet
      form={form}
      title={t('people.newDepartment')}
      label={t('common.add')}
      onClose={close}
    >
      <TextField form={form} name="name" label={t('people.departmentName')} autoFocus />
    </FormSheet>
  );
}
