import type { FileText } from '@groupware/core/imports';
import { Section } from '../../components/Card';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { chooseOne } from '../../components/overlays/prompts';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

const SCRIPTS = [
  ['utf-8', 'unicode'],
  ['utf-16', 'unicode'],
  ['windows-1252', 'western'],
  ['macroman', 'western'],
  ['windows-1250', 'central'],
  ['windows-1251', 'cyrillic'],
  ['windows-1253', 'greek'],
  ['windows-1254', 'turkish'],
  ['windows-1255', 'hebrew'],
  ['windows-1256', 'arabic'],
  ['windows-1257', 'baltic'],
  ['cp874', 'thai'],
  ['cp932', 'japanese'],
  ['cp949', 'korean'],
  ['gb18030', 'simplified'],
  ['big5', 'traditional'],
] as const;

/** How the file begins, and the choice of another encoding. */
export function FileTextSection({
  encoding,
  text,
  onChoose,
}: FileText & { onChoose: (encoding: string) => void }) {
  async function choose() {
    const options = SCRIPTS.map(([value, script]) => ({
      value,
      label: t(`todoTransfer.scripts.${script}`),
      hint: value.toUpperCase(),
    }));
    const option = await chooseOne<string>(t('todoTransfer.encoding'), options, encoding);
    if (option) onChoose(option.value);
  }
  if (text.trim() === '') return null;
  return (
    <Section title={t('todoTransfer.text')}>
      <Column padding="lg">
        <Text variant="caption" color="muted" numberOfLines={10}>
          {text.trimEnd()}
        </Text>
      </Column>
      <ListRow
        title={t('todoTransfer.encoding')}
        subtitle={t('todoTransfer.encodingHint')}
        value={encoding.toUpperCase()}
        onPress={choose}
      />
    </Section>
  );
}
