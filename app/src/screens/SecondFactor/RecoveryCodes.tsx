import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { copyText } from '../../components/CopyRow';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

export function RecoveryCodes({ codes, onSaved }: { codes: string[]; onSaved: () => unknown }) {
  const lines = codes.join('\n');
  return (
    <Column gap="md">
      <Text role="heading" variant="title" centered>
        {t('security.recoveryTitle')}
      </Text>
      <Text color="muted" centered>
        {t('security.recoveryIntro')}
      </Text>
      <Card>
        <Text
          testID="recovery-codes"
          variant="small"
          selectable
          centered
          style={{ lineHeight: 26 }}
        >
          {lines}
        </Text>
      </Card>
      <Button
        kind="secondary"
        icon="copy-outline"
        label={t('security.copyCodes')}
        onPress={() => copyText(lines)}
      />
      <Button label={t('security.savedCodes')} onPress={onSaved} />
    </Column>
  );
}
