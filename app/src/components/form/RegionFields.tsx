import type { WorkspaceChanges } from '@groupware/core/workspace';
import type { Path } from 'react-hook-form';
import type { ServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { Column, Row } from '../Layout';
import { TextField, VERBATIM } from './TextFields';

type Region = Pick<WorkspaceChanges, 'timeZone' | 'country' | 'currency'>;

const CODE_INPUT = {
  nullable: true,
  upperCase: true,
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

/** A workspace's time zone, country and currency. */
export function RegionFields<Values extends Region>({ form }: { form: ServerForm<Values> }) {
  const field = (name: keyof Region) => ({
    form,
    name: name as Path<Values>,
    label: t(`onboarding.${name}`),
  });
  return (
    <>
      <TextField {...field('timeZone')} {...VERBATIM} />
      <Row align="flex-start" gap="md">
        <Column grow>
          <TextField
            {...field('country')}
            {...CODE_INPUT}
            maxLength={2}
            hint={t('onboarding.countryHint')}
          />
        </Column>
        <Column grow>
          <TextField
            {...field('currency')}
            {...CODE_INPUT}
            maxLength={3}
            hint={t('onboarding.currencyHint')}
          />
        </Column>
      </Row>
    </>
  );
}
