import { readAddresses } from '@groupware/core/addresses';
import type { MailDraft } from '@groupware/core/mail';
import { isEmail } from '@groupware/core/validation';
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
import { AddressChips } from './AddressChips';

const NOTHING_TYPED = { text: '', before: [] as string[] };

const joined = (addresses: string[], more: string[]) => [...new Set([...addresses, ...more])];

/** A separator after an address ends it, and so does pasting. One after `Smith` does not. */
function isFinished(text: string, previous: string) {
  const entries = readAddresses(text);
  const isPasted = text.length > previous.length + 1;
  return isPasted ? entries.some(isEmail) : /[,;\s]$/.test(text) && isEmail(entries.at(-1) ?? '');
}

/** The form's value is a list of addresses, of which the last may still be in the box. */
export function AddressField(props: FieldProps<MailDraft>) {
  const { label } = props;
  const { value, setValue, focusTarget, frame } = useField<string[], MailDraft>(props);
  const addresses = value ?? [];
  // What was typed stays in the box, until the value changes in some other way.
  const [typed, setTyped] = useState(NOTHING_TYPED);
  const isTyping = joined(typed.before, readAddresses(typed.text)).join() === addresses.join();
  const { text, before } = isTyping ? typed : { text: '', before: addresses };
  const finish = () => setTyped(NOTHING_TYPED);

  function type(next: string) {
    setTyped(isFinished(next, text) ? NOTHING_TYPED : { text: next, before });
    setValue(joined(before, readAddresses(next)));
  }

  async function addColleagues() {
    const picked = (await pickPeople({ title: label })) ?? [];
    const people = await Promise.all(
      picked.map(({ id }) => queryClient.ensureQueryData(personQuery(id))),
    );
    setValue(
      joined(
        addresses,
        people.map(({ email }) => email),
      ),
    );
  }

  return (
    <Field {...frame}>
      <Input
        {...EMAIL_INPUT}
        ref={focusTarget}
        aria-label={label}
        invalid={Boolean(frame.error)}
        value={text}
        onChangeText={type}
        onBlur={finish}
        onSubmitEditing={finish}
        action={
          <IconButton
            icon="person-add-outline"
            color="accent"
            label={t('mail.addColleagues', { name: label })}
            onPress={() => addColleagues().catch(showError)}
          />
        }
      />
      {/* A chip shows as soon as its address is whole, so that leaving the box moves nothing. */}
      <AddressChips
        addresses={addresses.filter((address) => before.includes(address) || isEmail(address))}
        onRemove={(removed) => setValue(addresses.filter((address) => address !== removed))}
      />
    </Field>
  );
}
