import { t } from '../../i18n';
import { Button } from '../Button';
import { Section } from '../Card';
import type { IconName } from '../Icon';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { present } from '../../stores/overlays';
import { BottomSheet } from './BottomSheet';

interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export async function confirm(question: Question) {
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), destructive } = question;
  const answer = await present<true>((close) => (
    <BottomSheet
      title={title}
      onClose={close}
      footer={
        <Row>
          <Button grow kind="secondary" label={cancelLabel} onPress={close} />
          <Button
            grow
            kind={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            onPress={() => close(true)}
          />
        </Row>
      }
    >
      {message !== undefined && <Text color="muted">{message}</Text>}
    </BottomSheet>
  ));
  return answer === true;
}

export { chooseOne } from './optionPicker';
export type { Option } from './optionPicker';

export interface MenuItem {
  label: string;
  icon: IconName;
  destructive?: boolean;
  run: () => unknown;
}

/** A sheet of actions. `false` entries are left out, so that each can have its condition. */
export async function showMenu(title: string, items: (MenuItem | false)[]) {
  const chosen = await present<MenuItem>((close) => (
    <BottomSheet title={title} onClose={close}>
      <Section>
        {items.map(
          (item) =>
            item && (
              <ListRow
                key={item.label}
                title={item.label}
                icon={item.icon}
                color={item.destructive ? 'danger' : undefined}
                trailing={null}
                onPress={() => close(item)}
              />
            ),
        )}
      </Section>
    </BottomSheet>
  ));
  await chosen?.run();
}
