import { completeMention, mentionBeingTyped, peopleMatching } from '@groupware/core/mentions';
import type { PersonRef } from '@groupware/core/people';
import { Avatar } from './Avatar';
import { Section } from './Card';
import { ListRow } from './ListRow';

/** As many as fit above an open keyboard on a small phone. */
const MAX_SHOWN = 3;

interface Props {
  /** What is in the box. */
  text: string;
  /** Where the caret is; by default at the end. */
  caret?: number;
  /** Who can be mentioned. */
  people: readonly PersonRef[];
  /** Gets the box's new text, with the name completed. */
  onPick: (text: string, person: PersonRef) => unknown;
}

/** Goes above a text box, and offers names while an `@word` is being typed in it. */
export function MentionSuggestions({ text, caret, people, onPick }: Props) {
  const word = mentionBeingTyped(text, caret);
  if (word === null) return null;
  return (
    <Section>
      {peopleMatching(word, people)
        .slice(0, MAX_SHOWN)
        .map((person) => (
          <ListRow
            key={person.id}
            title={person.name}
            leading={<Avatar name={person.name} size={32} />}
            trailing={null}
            onPress={() => onPick(completeMention(text, person.name, caret), person)}
          />
        ))}
    </Section>
  );
}
