import type { Devices } from '@groupware/core/meetings';
import type { PropsWithChildren } from 'react';
import { Callout } from '../../components/Callout';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Touchable } from '../../components/Touchable';
import { t } from '../../i18n';
import { useStyles } from './Meeting.styles';
import { DEVICES } from './MeetingClient';

const ICONS = { camera: 'videocam', mic: 'mic' } as const;

interface Props extends PropsWithChildren {
  devices: Devices;
  onSwitch: (device: keyof Devices, on: boolean) => void;
}

/** A switch for each device, and then the screen's button. */
export function Controls({ devices, onSwitch, children }: Props) {
  const styles = useStyles();
  return (
    <Row gap="md">
      {DEVICES.map((device) => {
        const [on, icon] = [devices[device], ICONS[device]];
        return (
          <Touchable
            key={device}
            role="switch"
            aria-label={t(`meetings.${device}`)}
            aria-checked={on}
            onPress={() => onSwitch(device, !on)}
            style={[styles.toggle, !on && styles.toggleOff]}
          >
            <Icon name={on ? icon : `${icon}-off`} size={24} color={on ? 'accent' : 'danger'} />
          </Touchable>
        );
      })}
      {children}
    </Row>
  );
}

export const MissingDevices = ({ lacks = [] }: { lacks?: (keyof Devices)[] }) =>
  lacks.map((device) => (
    <Callout key={device} tone="warning">
      {t(`meetings.unavailable.${device}`)}
    </Callout>
  ));
