import { useState } from 'react';
import type { ReactElement } from 'react';
import { t } from '../i18n';
import { Section } from './Card';
import { ListRow } from './ListRow';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

interface Props<Item> {
  title: string;
  items: Item[];
  /** Gives an element with its key. */
  children: (item: Item) => ReactElement;
}

/** A section that shows its first rows, and more on request. */
export function LongSection<Item>({ title, items, children }: Props<Item>) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <Section title={title}>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <ListRow
          color="accent"
          title={t('common.showMore')}
          trailing={null}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Section>
  );
}
