import type { WorkSite } from '@groupware/core/workspace';
import { workSiteSchema } from '@groupware/core/workspace';
import { useMutation } from '@tanstack/react-query';
import { Button } from '../../components/Button';
import { NumberField } from '../../components/form/NumberField';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { Column, Row } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { readPosition } from '../../helpers/location';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { formatMetres } from '../../i18n/quantities';

/** Wide enough for a phone's error indoors. */
const USUAL_RADIUS = 200;

const AXES = [
  { name: 'lat', label: 'settings.latitude' },
  { name: 'lng', label: 'settings.longitude' },
] as const;

interface Props {
  site?: WorkSite;
  save: (site: WorkSite) => Promise<void>;
  close: () => void;
}

export function WorkSiteSheet({ site, save, close }: Props) {
  const form = useServerForm({
    schema: workSiteSchema,
    defaultValues: site ?? { name: '', radius: USUAL_RADIUS },
    send: save,
    onSaved: close,
  });
  const locating = useMutation({
    mutationFn: readPosition,
    onSuccess(position) {
      if (!position) return;
      for (const { name } of AXES) {
        const degrees = Number(position[name].toFixed(6));
        form.setValue(name, degrees, { shouldDirty: true, shouldValidate: true });
      }
    },
  });
  const accuracy = locating.data?.accuracy ?? 0;
  return (
    <FormSheet
      form={form}
      title={t(site ? 'settings.editSite' : 'settings.addSite')}
      onClose={close}
    >
      <TextField form={form} name="name" label={t('settings.siteName')} />
      <Button
        kind="secondary"
        icon="locate"
        label={t('settings.useMyPosition')}
        busy={locating.isPending}
        onPress={() => locating.mutate()}
      />
      {locating.data === null && <Callout tone="warning">{t('settings.noPosition')}</Callout>}
      {accuracy > USUAL_RADIUS && (
        <Callout tone="warning">
          {t('settings.roughPosition', { distance: formatMetres(accuracy) })}
        </Callout>
      )}
      <Row align="flex-start" gap="md">
        {AXES.map(({ name, label }) => (
          <Column key={name} grow>
            <NumberField form={form} name={name} label={t(label)} signed />
          </Column>
        ))}
      </Row>
      <NumberField form={form} name="radius" label={t('settings.radius')} />
    </FormSheet>
  );
}
