import type { Profile } from '@groupware/core/people';
import { ownProfileSchema, personChangesSchema } from '@groupware/core/people';
import { changeOwnProfile, changePerson } from '../../api/people';
import { DepartmentField } from '../../components/form/DepartmentField';
import { PersonField } from '../../components/form/PeopleFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { Callout } from '../../components/Callout';
import { useIdentity } from '../../context/session';
import { changesFrom } from '../../helpers/formValues';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

interface Props {
  person: Profile;
  close: () => void;
}

const PHONE_INPUT = { nullable: true, inputMode: 'tel' } as const;

/** For HR and admins. */
export function EmployeeSheet({ person, close }: Props) {
  const { name, position, departmentId, managerId, duties, mobile, extension } = person;
  const form = useServerForm({
    schema: personChangesSchema,
    defaultValues: { name, position, departmentId, managerId, duties, mobile, extension },
    send: (values) => changePerson(person.id, changesFrom(person, values)),
    refreshes: ['people', 'departments', 'me'],
    onSaved: () => close(),
  });
  return (
    <FormSheet form={form} title={t('people.editProfile')} onClose={close}>
      <TextField form={form} name="name" label={t('people.name')} />
      <TextField form={form} name="position" label={t('people.position')} nullable />
      <DepartmentField form={form} name="departmentId" label={t('people.department')} />
      <PersonField
        form={form}
        name="managerId"
        label={t('people.manager')}
        excluded={[person.id]}
        nullable
      />
      <TextField form={form} name="duties" label={t('people.duties')} multiline nullable />
      <TextField form={form} name="mobile" label={t('people.mobile')} {...PHONE_INPUT} />
      <TextField form={form} name="extension" label={t('people.extension')} {...PHONE_INPUT} />
    </FormSheet>
  );
}

export function OwnProfileSheet({ person, close }: Props) {
  const { ownMobileEditable } = useIdentity().workspace;
  const form = useServerForm({
    schema: ownProfileSchema,
    defaultValues: { name: person.name, mobile: person.mobile },
    send: (values) => changeOwnProfile(changesFrom(person, values)),
    refreshes: ['people'],
    onSaved: close,
  });
  return (
    <FormSheet form={form} title={t('people.editProfile')} onClose={close}>
      <TextField form={form} name="name" label={t('people.name')} />
      {ownMobileEditable ? (
        <TextField form={form} name="mobile" label={t('people.mobile')} {...PHONE_INPUT} />
      ) : (
        <Callout>{t('people.mobileLocked')}</Callout>
      )}
    </FormSheet>
  );
}
