import { readAddresses } from '@groupware/core/addresses';
import type { MailDraft } from '@groupware/core/mail';
import { useState } from 'react';
import { personQuery } from '../../api/people';
import { queryClient } from '../../api/queryClient';
import { IconButton } from '../../components/Button';
import { Field, useField } from '../../components/form/Field';
import type { FieldProps } from '../../components/form/Field';
import { Input } from '../../components/form/Input';
import { EMAIL_INPUT } from '../../components/form/TextFields';
import { pickPeople } from '../../components/overlays/peoplePicker';
import { showError } from '../../stores/toast';
import { t } from '../../i18n';

/** The form's value is a list of addresses, typed with commas between or picked by name. */
export function AddressField(props: FieldProps<MailDraft>) {
  const { label } = props;
  const { value, setValue, focusTarget, frame } = useField<string[], MailDraft>(props);
  const addresses = value ?? [];
  // What was typed stays as it is, until the value changes in some other way.
  const [typed, setTyped] = useState('');
  const isAsTyped = readAddresses(typed).join() === addresses.join();

  async function addColleagues() {
    const picked = (await pickPeople({ title: label })) ?? [];
    const people = await Promise.all(
      picked.map(({ id }) => queryClient.ensureQueryData(personQuery(id))),
    );
    setValue([...new Set([...addresses, ...people.map(({ email }) => email)])]);
  }

  return (
    <Field {...frame}>
      <Input
        {...EMAIL_INPUT}
        ref={focusTarget}
        aria-label={label}
        invalid={Boolean(frame.error)}
        value={isAsTyped ? typed : addresses.join(', ')}
        onChangeText={(text) => {
          setTyped(text);
          setValue(readAddresses(text));
        }}
        action={
          <IconButton
            icon="person-add-outline"
            color="accent"
            label={t('mail.addColleagues', { name: label })}
            onPress={() => addColleagues().catch(showError)}
          />
        }
      />
    </Field>
  );
}
