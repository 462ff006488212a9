import type { PropsWithChildren } from 'react';
import type { FormDraft } from '../../hooks/useDraft';
import { t } from '../../i18n';
import { Button } from '../Button';
import type { Pressed } from '../Button';
import { Callout } from '../Callout';
import { Card } from '../Card';
import { Row } from '../Layout';
import { Text } from '../Text';

/**
 * Says where a form's content came from, and what else of it is unsent. Children show the record
 * as it is now, beside the choice that an outdated draft needs.
 */
export function DraftStatus({ draft, children }: PropsWithChildren<{ draft?: FormDraft }>) {
  if (!draft) return null;
  const { isOutdated, isRestored, mayHaveArrived, discard } = draft;
  return (
    <>
      {isOutdated && (
        <Card>
          <Callout tone="warning">{t('unsent.outdated')}</Callout>
          {children}
          <Button kind="secondary" label={t('unsent.takeSaved')} onPress={discard} />
          <Button kind="secondary" label={t('unsent.keepMine')} onPress={draft.rebase} />
        </Card>
      )}
      {isRestored && !isOutdated && (
        <DraftRestored mayHaveArrived={mayHaveArrived} onDiscard={discard} />
      )}
      {draft.hasOthers && (
        <Line
          text={t('unsent.another')}
          action={{ label: t('unsent.show'), onPress: draft.showOther }}
        />
      )}
      {draft.isEarlierOnItsWay && <Line text={t('unsent.onItsWay')} />}
      {draft.isUnsaved && <Callout tone="danger">{t('unsent.deviceFull')}</Callout>}
    </>
  );
}

export const DraftRestored = (props: { mayHaveArrived?: boolean; onDiscard: () => void }) => (
  <Line
    text={t(props.mayHaveArrived ? 'unsent.restoredInDoubt' : 'unsent.restored')}
    action={{ label: t('common.discard'), onPress: props.onDiscard }}
  />
);

const Line = ({ text, action }: { text: string; action?: Pressed }) => (
  <Row>
    <Text aria-live="polite" variant="small" color="muted" grow>
      {text}
    </Text>
    {action && <Button kind="plain" {...action} />}
  </Row>
);
