import { ListRow } from './ListRow';
import { pickPerson } from './overlays/peoplePicker';

interface Props {
  title: string;
  subtitle: string;
  onPick: (userId: string) => void;
}

/** A row that asks "whose?" before it goes on. */
export function PickPersonRow({ title, subtitle, onPick }: Props) {
  async function pick() {
    const person = await pickPerson({ title });
    if (person) onPick(person.id);
  }
  return <ListRow icon="people-outline" title={title} subtitle={subtitle} onPress={pick} />;
}
