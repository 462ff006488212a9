import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { ApprovalsTile } from '../Approvals';
import { AttendanceTile } from '../Attendance';
import { DriveTile } from '../Drive';
import { LeaveTile } from '../Leave';
import { MailTile } from '../Mail';
import { PayrollTile } from '../Payroll';
import { OrgChartTile } from '../People';
import { TodosTile } from '../Todos';
import { Today } from './Today';

export function ServicesTab() {
  return (
    <Page>
      <Today />
      <Row wrap gap="md" align="stretch">
        <TodosTile />
        <MailTile />
        <ApprovalsTile />
        <AttendanceTile />
        <LeaveTile />
        <PayrollTile />
        <DriveTile />
        <OrgChartTile />
      </Row>
    </Page>
  );
}
