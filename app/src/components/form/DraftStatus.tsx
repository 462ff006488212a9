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
        <Line action={{ label: t('common.discard'), onPress: discard }}>
          {t(mayHaveArrived ? 'unsent.restoredInDoubt' : 'unsent.restored')}
        </Line>
      )}
      {draft.hasOthers && (
        <Line action={{ label: t('unsent.show'), onPress: draft.showOther }}>
          {t('unsent.another')}
        </Line>
      )}
      {draft.isEarlierOnItsWay && <Line>{t('unsent.onItsWay')}</Line>}
      {draft.isUnsaved && <Callout tone="danger">{t('unsent.deviceFull')}</Callout>}
    </>
  );
}

const Line = ({ children, action }: { children: string; action?: Pressed }) => (
  <Row>
    <Text aria-live="polite" variant="small" color="muted" grow>
      {children}
    </Text>
    {action && <Button kind="plain" {...action} />}
  </Row>
);
