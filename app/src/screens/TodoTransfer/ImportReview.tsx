import { DATE_ORDERS } from '@groupware/core/imports';
import { failedWith, messageOf, RequestError } from '../../api/errors';
import { ChoiceChip } from '../../components/Chips';
import { Button, IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Callout } from '../../components/Callout';
import { Page } from '../../components/Page';
import { Skeletons } from '../../components/States';
import { t } from '../../i18n';
import { FileTextSection } from './FileTextSection';
import { PreviewLists } from './PreviewLists';
import type { ChosenFile, useImport } from './useImport';

type Props = Omit<ReturnType<typeof useImport>, 'file'> & { file: ChosenFile };

/** What a file would add, and the choices that change how it is read. */
export function ImportReview({ file, preview, choose, add }: Props) {
  const { data: result, error, isPending } = preview;
  const reread = (choices?: Partial<ChosenFile>) => preview.mutate({ ...file, ...choices });
  const needsOrder = failedWith(error, 'date_order_needed');
  const isRefused = error instanceof RequestError && error.status === 422;
  const { encoding, text } = result ?? (isRefused ? error.body : undefined) ?? {};

  return (
    <Page>
      <Section>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          action={<IconButton icon="close" label={t('common.cancel')} onPress={preview.reset} />}
        />
      </Section>
      {error && <Callout tone={needsOrder ? 'warning' : 'danger'}>{messageOf(error)}</Callout>}
      {(needsOrder || file.dateOrder) && (
        <Field label={t('todoTransfer.dateOrder')}>
          <Row wrap style={{ rowGap: 0 }}>
            {DATE_ORDERS.map((dateOrder) => (
              <ChoiceChip
                key={dateOrder}
                label={t(`todoTransfer.dateOrders.${dateOrder}`)}
                chosen={dateOrder === file.dateOrder}
                onPress={() => reread({ dateOrder })}
              />
            ))}
          </Row>
        </Field>
      )}
      {isPending && <Skeletons />}
      {error && !isRefused && <Button label={t('common.retry')} onPress={reread} />}
      {result && result.added > 0 && (
        <Button
          label={t('todoTransfer.add', { count: result.added })}
          busy={add.busy}
          onPress={() => add.run(file)}
        />
      )}
      {result && <PreviewLists result={result} />}
      {((isRefused && !needsOrder) || result?.added === 0) && (
        <Button kind="secondary" label={t('todoTransfer.chooseAnother')} onPress={choose.run} />
      )}
      {typeof encoding === 'string' && typeof text === 'string' && (
        <FileTextSection
          encoding={encoding}
          text={text}
          onChoose={(chosen) => reread({ encoding: chosen })}
        />
      )}
    </Page>
  );
}
