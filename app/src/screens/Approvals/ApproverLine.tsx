import type { ApprovalDoc, ApprovalStep } from '@groupware/core/approvals';
import { currentStep } from '@groupware/core/approvals';
import { Avatar } from '../../components/Avatar';
import { Chip } from '../../components/Chips';
import { Section } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import { StateChip } from './DocumentCard';

export function ApproverLine({ doc }: { doc: ApprovalDoc }) {
  if (doc.steps.length === 0) return <Callout>{t('approvals.noApprovers')}</Callout>;
  return (
    <Section title={t('approvals.line')}>
      {doc.steps.map((step, index) => (
        <Column key={index} padding="lg" gap="sm">
          <Row gap="md">
            <Avatar name={step.approver.name} size={36} />
            <Column grow>
              <Text>{t('approvals.step', { number: index + 1, name: step.approver.name })}</Text>
              {step.at !== null && (
                <Text variant="caption" color="muted">
                  {formatInstant(step.at)}
                </Text>
              )}
            </Column>
            <StepChip doc={doc} step={step} />
          </Row>
          {step.comment !== null && (
            <Text variant="small" selectable>
              {step.comment}
            </Text>
          )}
        </Column>
      ))}
    </Section>
  );
}

function StepChip({ doc, step }: { doc: ApprovalDoc; step: ApprovalStep }) {
  if (step.decision !== 'pending') return <StateChip state={step.decision} />;
  if (step === currentStep(doc))
    return <Chip tone="warning" label={t('approvals.stepStates.current')} />;
  const isOpen = doc.state === 'draft' || doc.state === 'in_review';
  return <Chip label={t(isOpen ? 'approvals.stepStates.ahead' : 'approvals.stepStates.skipped')} />;
}
