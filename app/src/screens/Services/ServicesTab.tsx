import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { TodosTile } from '../Todos/TodosTile';

export function ServicesTab() {
  return (
    <Page>
      <Row wrap gap="md" align="stretch">
        <TodosTile />
      </Row>
    </Page>
  );
}
