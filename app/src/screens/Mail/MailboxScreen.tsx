import { MAIL_FOLDERS } from '@groupware/core/mail';
import type { MailFolder } from '@groupware/core/mail';
import { useInfiniteQuery } from '@tanstack/react-query';
import { mailListQuery } from '../../api/mail';
import { CreateButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { TopTabs } from '../../components/TopTabs';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { MailCard } from './MailCard';

export function MailboxScreen({ navigation }: ScreenProps<'Mailbox'>) {
  const compose = () => navigation.navigate('MailCompose');
  const tabs = MAIL_FOLDERS.map((folder) => ({
    name: folder,
    title: t(`mail.folders.${folder}`),
    content: <MailList folder={folder} compose={compose} />,
  }));
  return (
    <>
      <CreateButton label={t('mail.new')} icon="create-outline" onPress={compose} />
      <TopTabs tabs={tabs} />
    </>
  );
}

function MailList({ folder, compose }: { folder: MailFolder; compose: () => void }) {
  return (
    <PagedList
      query={useInfiniteQuery(mailListQuery(folder))}
      empty={
        folder === 'trash'
          ? { icon: 'trash-outline' }
          : { icon: 'mail-outline', action: { label: t('mail.write'), onPress: compose } }
      }
      renderItem={(mail) => <MailCard mail={mail} />}
    />
  );
}
