import { DATE_ORDERS } from '@groupware/core/imports';
import type { FileReport, FileText, ReadChoices } from '@groupware/core/imports';
import type { ReactNode } from 'react';
import { failedWith, messageOf, RequestError } from '../../api/errors';
import type { ChosenFile, Import } from '../../hooks/useImport';
import { t } from '../../i18n';
import { Button, IconButton } from '../Button';
import { Callout } from '../Callout';
import { Section } from '../Card';
import { ChoiceChip } from '../Chips';
import { Field } from '../form/Field';
import { Row } from '../Layout';
import { ListRow } from '../ListRow';
import { Page } from '../Page';
import { Skeletons } from '../States';
import { Text } from '../Text';
import { FileTextSection, SheetRow } from './FileTextSection';
import { SkippedLists } from './SkippedLists';

interface Props<Result> extends Omit<Import<Result>, 'file'> {
  file: ChosenFile;
  /** What the button says; nothing if the file would change nothing. */
  actionOf: (result: Result) => string | undefined;
  /** What the file would change. */
  children: (result: Result) => ReactNode;
}

/** A file's preview, and the choices that change how it is read. */
export function ImportReview<Result extends FileReport>(props: Props<Result>) {
  const { file, preview, choose, confirm, actionOf, children } = props;
  const { data: result, error, isPending } = preview;
  const reread = (choices?: ReadChoices) => preview.mutate({ ...file, ...choices });
  const needsOrder = failedWith(error, 'date_order_needed');
  const isRefused = error instanceof RequestError && error.status === 422;
  const shown = result ?? ((isRefused ? error.body : {}) as Partial<FileText>);
  const action = result && actionOf(result);

  return (
    <Page>
      <Section>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          action={<IconButton icon="close" label={t('common.cancel')} onPress={preview.reset} />}
        />
        {shown.sheets && shown.sheets.length > 1 && (
          <SheetRow sheet={shown.sheet} sheets={shown.sheets} onChoose={reread} />
        )}
      </Section>
      {error && <Callout tone={needsOrder ? 'warning' : 'danger'}>{messageOf(error)}</Callout>}
      {(needsOrder || file.dateOrder) && (
        <Field label={t('imports.dateOrder')}>
          <Row wrap style={{ rowGap: 0 }}>
            {DATE_ORDERS.map((dateOrder) => (
              <ChoiceChip
                key={dateOrder}
                label={t(`imports.dateOrders.${dateOrder}`)}
                chosen={dateOrder === file.dateOrder}
                onPress={() => reread({ dateOrder })}
              />
            ))}
          </Row>
        </Field>
      )}
      {isPending && <Skeletons />}
      {error && !isRefused && <Button label={t('common.retry')} onPress={() => reread()} />}
      {action ? (
        <Button label={action} busy={confirm.busy} onPress={() => confirm.run(file)} />
      ) : null}
      {result && <Findings result={result} />}
      {result && children(result)}
      {((isRefused && !needsOrder) || (result && !action)) && (
        <Button kind="secondary" label={t('imports.chooseAnother')} onPress={choose.run} />
      )}
      <FileTextSection {...shown} onChoose={reread} />
    </Page>
  );
}

const Findings = ({ result: { skipped, ignoredColumns } }: { result: FileReport }) => (
  <>
    {ignoredColumns.length > 0 && (
      <Text variant="small" color="muted">
        {t('imports.ignoredColumns', { names: ignoredColumns.join(', ') })}
      </Text>
    )}
    <SkippedLists skipped={skipped.filter(({ alreadyHere }) => !alreadyHere)} />
  </>
);
