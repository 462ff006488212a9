import type { WorkSite } from '@groupware/core/workspace';
import { RequestError } from '../../api/errors';
import { changeListSetting } from '../../api/workspace';
import { IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { present } from '../../stores/overlays';
import { confirm } from '../../components/overlays/prompts';
import { Text } from '../../components/Text';
import { areAlike } from '../../helpers/formValues';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { WorkSiteSheet } from './WorkSiteSheet';

/** `saved` takes the place of `replaced`, or comes last. Doing it twice changes nothing. */
function withSite(sites: WorkSite[], saved: WorkSite, replaced?: WorkSite) {
  const has = (site: WorkSite) => sites.some((other) => areAlike(other, site));
  if (replaced && has(replaced))
    return sites.map((site) => (areAlike(site, replaced) ? saved : site));
  if (has(saved)) return sites;
  if (!replaced) return [...sites, saved];
  throw new RequestError(409, { code: 'conflict', message: t('settings.siteChanged') });
}

export function WorkSites({ sites }: { sites: WorkSite[] }) {
  const removal = useAction((site: WorkSite) =>
    changeListSetting('workSites', (all) => all.filter((other) => !areAlike(other, site))),
  );

  function edit(site?: WorkSite) {
    const save = (saved: WorkSite) =>
      changeListSetting('workSites', (all) => withSite(all, saved, site));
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
