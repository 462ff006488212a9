import { PAY_FIELDS, STAFF_FIELDS } from '@groupware/core/staffImport';
import type { StaffImportResult } from '@groupware/core/staffImport';
import { useState } from 'react';
import { importStaff } from '../../api/staffImport';
import { Callout } from '../../components/Callout';
import { Card, Section } from '../../components/Card';
import { ImportReview } from '../../components/imports/ImportReview';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useImport } from '../../hooks/useImport';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { SaveLinksRow } from '../Onboarding';
import { StaffPreview } from './StaffPreview';

export function StaffImportScreen({ navigation }: ScreenProps<'StaffImport'>) {
  const isAdmin = useIdentity().user.role === 'admin';
  const [done, setDone] = useState<StaffImportResult>();
  const { file, ...steps } = useImport(importStaff, setDone);
  if (file) {
    return (
      <ImportReview file={file} {...steps} actionOf={(result) => summaryOf(result, 'will')}>
        {(result) => <StaffPreview {...result} />}
      </ImportReview>
    );
  }

  const unread: readonly string[] = isAdmin ? PAY_FIELDS : [];
  const columns = STAFF_FIELDS.filter((field) => !unread.includes(field));
  return (
    <Page>
      {done && (
        <Callout tone="success">{summaryOf(done, 'did') ?? t('staffImport.unchanged')}</Callout>
      )}
      {done && done.added > 0 && (
        <Section>
          {!done.mailed && <SaveLinksRow />}
          <ListRow
            icon="mail-outline"
            title={t('staffImport.seeInvites')}
            onPress={() => navigation.navigate('InviteUsers')}
          />
        </Section>
      )}
      <Card flush>
        <EmptyState
          icon="people-outline"
          title={t('staffImport.importTitle')}
          hint={t(isAdmin ? 'staffImport.adminHint' : 'staffImport.hrHint')}
          action={{ label: t('imports.choose'), onPress: steps.choose.run }}
        />
      </Card>
      <Section title={t('staffImport.columns')}>
        <Column padding="lg" gap="sm">
          <Text variant="small">
            {[
              t('staffImport.email'),
              ...columns.map((field) => t(`staffImport.fields.${field}`)),
            ].join(', ')}
          </Text>
          <Text variant="small" color="muted">
            {t('staffImport.columnsHint')}
          </Text>
        </Column>
      </Section>
    </Page>
  );
}

function summaryOf({ added, updated }: StaffImportResult, tense: 'will' | 'did') {
  if (added > 0 && updated > 0) return t(`staffImport.${tense}.both`, { added, updated });
  if (added > 0) return t(`staffImport.${tense}.invite`, { count: added });
  if (updated > 0) return t(`staffImport.${tense}.update`, { count: updated });
}
