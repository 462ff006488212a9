import type { WorkSite } from '@groupware/core/workspace';
import { changeWorkspace } from '../../api/workspace';
import { IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { present } from '../../stores/overlays';
import { confirm } from '../../components/overlays/prompts';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { WorkSiteSheet } from './WorkSiteSheet';

export function WorkSites({ sites }: { sites: WorkSite[] }) {
  const removal = useAction((site: WorkSite) =>
    changeWorkspace({ workSites: sites.filter((other) => other !== site) }),
  );

  function edit(site?: WorkSite) {
    const save = (saved: WorkSite) =>
      changeWorkspace({
        workSites: site
          ? sites.map((other) => (other === site ? saved : other))
          : [...sites, saved],
      });
    return present((close) => <WorkSiteSheet site={site} save={save} close={close} />);
  }

  async function askToRemove(site: WorkSite, name: string) {
    const question = { title: t('settings.removeSiteTitle', { name }), destructive: true };
    if (await confirm({ ...question, confirmLabel: t('settings.remove') })) removal.run(site);
  }

  return (
    <Column gap="sm">
      <Section title={t('settings.workSites')}>
        {sites.map((site, index) => {
          const name = site.name?.trim() || t('settings.unnamedSite', { number: index + 1 });
          const place = { lat: site.lat.toFixed(4), lng: site.lng.toFixed(4), radius: site.radius };
          return (
            <ListRow
              key={index}
              icon="location-outline"
              title={name}
              subtitle={t('settings.siteSummary', place)}
              onPress={() => edit(site)}
              action={
                <IconButton
                  icon="trash-outline"
                  label={t('settings.removeSite', { name })}
                  onPress={() => askToRemove(site, name)}
                />
              }
            />
          );
        })}
        <ListRow
          icon="add"
          color="accent"
          title={t('settings.addSite')}
          trailing={null}
          onPress={edit}
        />
      </Section>
      <Text variant="caption" color="muted">
        {t('settings.workSitesHint')}
      </Text>
    </Column>
  );
}
