import type { ApprovalDoc } from '@groupware/core/approvals';
import { contentOf } from '@groupware/core/approvals';
import { useNavigation } from '@react-navigation/native';
import { present } from '../../stores/overlays';
import { showMenu } from '../../components/overlays/prompts';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { DraftSheet } from './DraftSheet';
import type { DraftSheetProps } from './DraftSheet';

const TEMPLATES = [
  { key: 'expense', icon: 'receipt-outline' },
  { key: 'purchase', icon: 'cart-outline' },
  { key: 'trip', icon: 'airplane-outline' },
  { key: 'overtime', icon: 'time-outline' },
] as const;

/** The ways into the draft form. A saved draft opens as a document, ready to submit. */
export function useDrafting() {
  const { navigate } = useNavigation();
  const { managerId } = useIdentity().user;

  async function write(props: Omit<DraftSheetProps, 'close'>) {
    const saved = await present<ApprovalDoc>((close) => <DraftSheet {...props} close={close} />);
    if (saved) navigate('Approval', { id: saved.id });
  }

  const start = (title = '', body = '') =>
    write({
      content: { title, body, attachmentIds: [], approverIds: managerId ? [managerId] : [] },
    });

  return {
    fromTemplate: () =>
      showMenu(t('approvals.chooseTemplate'), [
        ...TEMPLATES.map(({ key, icon }) => {
          const label = t(`approvals.templates.${key}.name`);
          return { label, icon, run: () => start(label, t(`approvals.templates.${key}.body`)) };
        }),
        { label: t('approvals.blank'), icon: 'document-outline', run: () => start() },
      ]),
    copy: (doc: ApprovalDoc) => write({ content: contentOf(doc) }),
    edit: (doc: ApprovalDoc) => write({ content: contentOf(doc), id: doc.id }),
  };
}
