import { ChoiceChip } from '../../../components/Chips';
import { Row } from '../../../components/Layout';
import { useStyles } from './sharedLists.styles';

interface Props<Name> {
  names: readonly Name[];
  labelOf: (name: Name) => string;
  chosen: Name;
  onChoose: (name: Name) => void;
}

/** A row of chips, of which one is chosen. */
export const Choices = <Name extends string>({ names, labelOf, chosen, onChoose }: Props<Name>) => (
  <Row wrap gap="xs" style={useStyles().tightRows}>
    {names.map((name) => (
      <ChoiceChip
        key={name}
        label={labelOf(name)}
        chosen={name === chosen}
        onPress={() => onChoose(name)}
      />
    ))}
  </Row>
);
