import type { ApprovalDoc, ApprovalState } from '@groupware/core/approvals';
import { currentStep } from '@groupware/core/approvals';
import { useNavigation } from '@react-navigation/native';
import { Chip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { formatInstant } from '../../i18n/format';
import type { Tone } from '../../styles/palettes';

const STATE_TONES: Record<ApprovalState, Tone> = {
  draft: 'muted',
  in_review: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'muted',
};

export const StateChip = ({ state }: { state: ApprovalState }) => (
  <Chip tone={STATE_TONES[state]} label={t(`approvals.states.${state}`)} />
);

export const Byline = ({ doc: { author, submittedAt, createdAt } }: { doc: ApprovalDoc }) => (
  <Text variant="small" color="muted">
    {t('approvals.byline', { name: author.name, when: formatInstant(submittedAt ?? createdAt) })}
  </Text>
);

export function DocumentCard({ doc }: { doc: ApprovalDoc }) {
  const { navigate } = useNavigation();
  const step = currentStep(doc);
  return (
    <Card onPress={() => navigate('Approval', { id: doc.id })}>
      <Column gap="xxs">
        <Text variant="strong" numberOfLines={2}>
          {doc.title}
        </Text>
        <Byline doc={doc} />
      </Column>
      <Row>
        <StateChip state={doc.state} />
        {step && (
          <Text variant="caption" color="muted" grow numberOfLines={1}>
            {t('approvals.waitingOn', {
              number: doc.steps.indexOf(step) + 1,
              total: doc.steps.length,
              name: step.approver.name,
            })}
          </Text>
        )}
      </Row>
    </Card>
  );
}
