import { findNamesakes } from '@groupware/core/mentions';
import type { PersonRef } from '@groupware/core/people';
import { Callout } from '../../components/Callout';
import { stillNamed } from '../../hooks/pickedPeople';
import { t } from '../../i18n';
import { listNames } from './wording';

interface Props {
  text: string;
  members: PersonRef[];
  picked: PersonRef[];
}

/** Says that a typed `@name` fits several members, and so reaches none of them. */
export function NamesakeWarning({ text, members, picked }: Props) {
  const namesakes = /[@＠]/.test(text)
    ? findNamesakes(text, members, stillNamed(text, picked))
    : [];
  return (
    namesakes.length > 0 && (
      <Callout tone="warning">{t('chat.namesakes', { names: listNames(namesakes) })}</Callout>
    )
  );
}
