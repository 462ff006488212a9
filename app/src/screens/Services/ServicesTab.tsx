import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { ApprovalsTile } from '../Approvals/ApprovalsTile';
import { AttendanceTile } from '../Attendance/AttendanceTile';
import { DriveTile } from '../Drive/DriveTile';
import { LeaveTile } from '../Leave/LeaveTile';
import { MailTile } from '../Mail/MailTile';
import { PayrollTile } from '../Payroll/PayrollTile';
import { OrgChartTile } from '../People/OrgChartTile';
import { TodosTile } from '../Todos/TodosTile';

export function ServicesTab() {
  return (
    <Page>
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
