import { useQuery } from '@tanstack/react-query';
import { regionsQuery } from '../../api/workdays';
import { changeWorkspace } from '../../api/workspace';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { chooseOne } from '../../components/overlays/prompts';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

/** It draws nothing for a country whose holidays are the same everywhere. */
export function RegionRow() {
  const { user, workspace } = useIdentity();
  const regions = useQuery(regionsQuery(workspace.country)).data ?? [];
  const save = useAction(changeWorkspace, { refreshes: ['holidays'] });
  if (regions.length === 0) return null;
  const options = [
    { value: null, label: t('workdays.nationwide') },
    ...regions.map(({ code, name }) => ({ value: code, label: name })),
  ];

  async function choose() {
    const option = await chooseOne(t('workdays.region'), options, workspace.region);
    if (option) save.run({ region: option.value });
  }

  return (
    <Section>
      <ListRow
        icon="location-outline"
        title={t('workdays.region')}
        subtitle={options.find(({ value }) => value === workspace.region)?.label}
        onPress={user.role === 'admin' ? choose : undefined}
      />
    </Section>
  );
}
