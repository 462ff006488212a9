import { useQuery } from '@tanstack/react-query';
import { approvalQuery } from '../../api/approvals';
import { AttachmentList } from '../../components/attachments/AttachmentList';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { LinkedText } from '../../components/LinkedText';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import type { ScreenProps } from '../../routing/screens';
import { ApproverLine } from './ApproverLine';
import { AuthorActions } from './AuthorActions';
import { DecisionButtons } from './DecisionButtons';
import { Byline, StateChip } from './DocumentCard';

export function ApprovalScreen({ route }: ScreenProps<'Approval'>) {
  const { user } = useIdentity();
  return (
    <Page>
      <Loaded query={useQuery(approvalQuery(route.params.id))}>
        {(doc) => (
          <>
            <Card>
              <Row>
                <StateChip state={doc.state} />
              </Row>
              <Column gap="xxs">
                <Text role="heading" variant="title">
                  {doc.title}
                </Text>
                <Byline doc={doc} />
              </Column>
              {doc.body !== '' && <LinkedText selectable>{doc.body}</LinkedText>}
              {doc.attachments.length > 0 && <AttachmentList files={doc.attachments} />}
            </Card>
            <ApproverLine doc={doc} />
            <DecisionButtons doc={doc} />
            {doc.authorId === user.id && <AuthorActions doc={doc} />}
          </>
        )}
      </Loaded>
    </Page>
  );
}
