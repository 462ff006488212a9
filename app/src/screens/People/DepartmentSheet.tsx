import type { Department } from '@groupware/core/people';
import { newDepartmentSchema } from '@groupware/core/people';
import { changeDepartment, createDepartment } from '../../api/people';
import { SelectField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { useDepartmentTree } from '../../hooks/useDepartmentTree';

/** With an `id` it changes that department, and without one it adds a department. */
export const openDepartmentForm = (department: Partial<Department>) =>
  present((close) => <DepartmentSheet {...department} close={close} />);

function DepartmentSheet({
  id,
  name = '',
  parentId,
  close,
}: Partial<Department> & { close: () => void }) {
  const { under, options } = useDepartmentTree();
  const form = useServerForm({
    schema: newDepartmentSchema,
    defaultValues: { name, parentId },
    send: (values, key) => (id ? changeDepartment(id, values) : createDepartment(values, key)),
    refreshes: ['departments'],
    onSaved: () => close(),
  });
  const withinItself = new Set(id ? [id, ...under(id).map((below) => below.id)] : []);
  const parents = options.filter(({ value }) => !withinItself.has(value));
  return (
    <FormSheet
      form={form}
      title={t(id ? 'people.editDepartment' : 'people.newDepartment')}
      onClose={close}
    >
      <TextField form={form} name="name" label={t('people.departmentName')} autoFocus />
      <SelectField
        form={form}
        name="parentId"
        label={t('people.parentDepartment')}
        options={[{ value: null, label: t('people.topLevel') }, ...parents]}
      />
    </FormSheet>
  );
}
