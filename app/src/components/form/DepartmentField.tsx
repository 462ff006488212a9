import type { Department } from '@groupware/core/people';
import { newDepartmentSchema } from '@groupware/core/people';
import type { FieldValues } from 'react-hook-form';
import { createDepartment } from '../../api/people';
import { useDepartmentTree } from '../../hooks/useDepartmentTree';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { present } from '../../stores/overlays';
import { SelectField } from './ChoiceFields';
import type { FieldProps } from './Field';
import { FormSheet } from './Submit';
import { TextField } from './TextFields';

/** For HR and admins: a department, none, or one that is added on the spot. */
export function DepartmentField<Values extends FieldValues>(
  props: FieldProps<Values> & { noneLabel?: string },
) {
  const options = [
    { value: null, label: props.noneLabel ?? t('people.noDepartment') },
    ...useDepartmentTree().options,
  ];
  const add = async () =>
    (await present<Department>((close) => <NewDepartmentSheet close={close} />))?.id;
  return (
    <SelectField
      {...props}
      options={options}
      addition={{ label: t('people.newDepartment'), add }}
    />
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
