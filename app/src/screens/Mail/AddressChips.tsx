import type { AddressHolder } from '@groupware/core/mail';
import { isEmail } from '@groupware/core/validation';
import { useQuery } from '@tanstack/react-query';
import { addressesQuery } from '../../api/mail';
import { Chip } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import type { Tone } from '../../styles/palettes';
import { styles } from './ComposeScreen.styles';

interface Known {
  addresses: string[];
  colleagues: AddressHolder[];
}

function describe(address: string, known: Known | undefined): { label: string; tone: Tone } {
  if (!isEmail(address)) return { label: t('mail.notAnAddress', { address }), tone: 'danger' };
  if (!known?.addresses.includes(address)) return { label: address, tone: 'muted' };
  const holder = known.colleagues.find((colleague) => colleague.address === address);
  if (!holder) return { label: t('mail.outside', { address }), tone: 'warning' };
  return holder.current === null
    ? { label: t('mail.hasLeft', { name: holder.name }), tone: 'danger' }
    : { label: `${holder.name} · ${holder.current}`, tone: 'accent' };
}

interface Props {
  addresses: string[];
  onRemove: (address: string) => void;
}

/** Each recipient, with whose address it is. A tap takes one off. */
export function AddressChips({ addresses, onRemove }: Props) {
  const { data: known } = useQuery(addressesQuery(addresses.filter(isEmail)));
  return (
    <Row wrap gap="xs" style={styles.chips}>
      {addresses.map((address) => {
        const chip = describe(address, known);
        return (
          <Touchable
            key={address}
            aria-label={t('mail.removeRecipient', { name: chip.label })}
            onPress={() => onRemove(address)}
            style={styles.chip}
          >
            <Chip icon="close" {...chip} />
          </Touchable>
        );
      })}
    </Row>
  );
}
