import { fold } from '@groupware/core/text';
import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { Section } from '../Card';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { SearchBox } from '../SearchBox';
import { EmptyState } from '../States';
import { useStyles } from './overlays.styles';
import { present } from '../../stores/overlays';
import { BottomSheet } from './BottomSheet';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
}

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  current?: Value;
  close: (option?: Option<Value>) => void;
}

const MOST_WITHOUT_SEARCH = 20;

/** Resolves to the option that was tapped. A long list can be searched. */
export function chooseOne<Value>(title: string, options: Option<Value>[], current?: Value) {
  const Picker = options.length > MOST_WITHOUT_SEARCH ? LongList : ShortList;
  return present<Option<Value>>((close) => (
    <Picker title={title} options={options} current={current} close={close} />
  ));
}

function ShortList<Value>(props: Props<Value>) {
  return (
    <BottomSheet title={props.title} onClose={props.close}>
      <Section>
        {props.options.map((option, index) => (
          <OptionRow key={index} {...props} option={option} />
        ))}
      </Section>
    </BottomSheet>
  );
}

function LongList<Value>(props: Props<Value>) {
  const styles = useStyles();
  const search = useSearch();
  const words = fold(search.text).split(' ');
  const found = props.options.filter(({ label, hint = '' }) =>
    words.every((word) => fold(`${label} ${hint}`).includes(word)),
  );
  return (
    <BottomSheet bodyIsList title={props.title} onClose={props.close}>
      <View style={styles.body}>
        <SearchBox search={search} />
      </View>
      <FlashList
        data={found}
        renderItem={({ item }) => <OptionRow {...props} option={item} />}
        ListEmptyComponent={<EmptyState icon="search" title={t('common.noMatch')} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
      />
    </BottomSheet>
  );
}

function OptionRow<Value>({ option, current, close }: Props<Value> & { option: Option<Value> }) {
  return (
    <ListRow
      title={option.label}
      subtitle={option.hint}
      icon={option.icon}
      checked={option.value === current}
      onPress={() => close(option)}
    />
  );
}
