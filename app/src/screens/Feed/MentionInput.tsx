import type { TextSelection, TextStyle } from '@groupware/core/feed';
import { TEXT_STYLES, toggleStyle } from '@groupware/core/feed';
import { mentionBeingTyped } from '@groupware/core/mentions';
import type { PersonRef } from '@groupware/core/people';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { membersQuery } from '../../api/feed';
import { itemsOf } from '../../api/paged';
import { Button } from '../../components/Button';
import { Input } from '../../components/form/Input';
import type { InputProps } from '../../components/form/Input';
import { Column, Row } from '../../components/Layout';
import { MentionSuggestions } from '../../components/MentionSuggestions';
import { MessageBox } from '../../components/MessageBox';
import type { SendButton } from '../../components/MessageBox';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';

const NAMES_FETCHED = '10';

interface Props extends InputProps {
  communityId: string;
  onPickPerson: (person: PersonRef) => void;
  value: string;
  onChangeText: (text: string) => void;
  /** Adds the buttons for bold, italic and lists. */
  rich?: boolean;
  /** Makes it the box of a dock, with this button. */
  send?: SendButton;
}

/** A box that offers a community's members after an `@`. The server searches: there may be many. */
export function MentionInput({ communityId, onPickPerson, rich, send, ...box }: Props) {
  const { user } = useIdentity();
  const input = useRef<TextInput>(null);
  // Null until the box reports one, and then the caret is taken to be at the end.
  const [reported, setReported] = useState<TextSelection | null>(null);
  // Set from a style's button until the box next reports, since new text would move the caret.
  const [placed, setPlaced] = useState<TextSelection>();
  const selection = reported ?? { start: box.value.length, end: box.value.length };
  const { end } = selection;

  const word = mentionBeingTyped(box.value, end);
  const { data: members } = useInfiniteQuery({
    ...membersQuery(communityId, { q: word || undefined, limit: NAMES_FETCHED }),
    enabled: word !== null && communityId !== '',
    placeholderData: keepPreviousData,
  });

  function rewrite(text: string) {
    box.onChangeText(text);
    setReported(null);
    input.current?.focus();
  }

  function restyle(style: TextStyle) {
    const styled = toggleStyle(box.value, selection, style);
    rewrite(styled.text);
    setReported(styled.selection);
    setPlaced(styled.selection);
  }

  const typing = {
    ...box,
    selection: placed,
    onChangeText(text) {
      // The caret keeps its distance from the end, and its own report may come late.
      const caret = Math.max(0, text.length - (box.value.length - end));
      setReported({ start: caret, end: caret });
      setPlaced(undefined);
      box.onChangeText(text);
    },
    onSelectionChange({ nativeEvent }) {
      setReported(nativeEvent.selection);
      setPlaced(undefined);
    },
  } satisfies InputProps;

  return (
    <Column gap="xs">
      <MentionSuggestions
        text={box.value}
        caret={end}
        people={itemsOf(members).filter(({ id }) => id !== user.id)}
        onPick={(text, person) => {
          onPickPerson(person);
          rewrite(text);
        }}
      />
      {send ? (
        <MessageBox {...typing} ref={input} send={send} />
      ) : (
        <Input {...typing} ref={input} multiline />
      )}
      {rich && (
        <Row wrap gap="xxs">
          {TEXT_STYLES.map((style) => (
            <Button
              key={style}
              kind="plain"
              label={t(`feed.styles.${style}`)}
              onPress={() => restyle(style)}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}
