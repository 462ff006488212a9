import type { Devices } from '@groupware/core/meetings';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useStyles } from './Meeting.styles';

const ICONS = { camera: 'videocam', mic: 'mic' } as const;

interface Props {
  device: keyof Devices;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function DeviceToggle({ device, on, onChange }: Props) {
  const styles = useStyles();
  const icon = ICONS[device];
  return (
    <Touchable
      role="switch"
      aria-label={t(`meetings.${device}`)}
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={[styles.toggle, !on && styles.toggleOff]}
    >
      <Icon name={on ? icon : `${icon}-off`} size={24} color={on ? 'accent' : 'danger'} />
    </Touchable>
  );
}
