import type { FileText, ReadChoices } from '@groupware/core/imports';
import { Section } from '../Card';
import { Column } from '../Layout';
import { ListRow } from '../ListRow';
import { chooseOne } from '../overlays/prompts';
import { Text } from '../Text';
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

interface Props extends Partial<FileText> {
  onChoose: (choices: ReadChoices) => void;
}

export function SheetRow({ sheet, sheets = [], onChoose }: Props) {
  async function choose() {
    const options = sheets.map((value) => ({ value, label: value }));
    const option = await chooseOne(t('imports.sheet'), options, sheet);
    if (option) onChoose({ sheet: option.value });
  }
  return (
    <ListRow
      icon="grid-outline"
      title={t('imports.sheet')}
      subtitle={t('imports.sheetHint', { total: sheets.length })}
      value={sheet}
      onPress={choose}
    />
  );
}

/** How the file begins, and the choice of another encoding. */
export function FileTextSection({ encoding = '', text = '', sheet, onChoose }: Props) {
  async function choose() {
    const options = SCRIPTS.map(([value, script]) => ({
      value,
      label: t(`imports.scripts.${script}`),
      hint: value.toUpperCase(),
    }));
    const option = await chooseOne<string>(t('imports.encoding'), options, encoding);
    if (option) onChoose({ encoding: option.value });
  }
  if (text.trim() === '') return null;
  return (
    <Section title={t('imports.text')}>
      <Column padding="lg">
        <Text variant="caption" color="muted" numberOfLines={10}>
          {text.trimEnd()}
        </Text>
      </Column>
      {sheet === undefined && (
        <ListRow
          title={t('imports.encoding')}
          subtitle={t('imports.encodingHint')}
          value={encoding.toUpperCase()}
          onPress={choose}
        />
      )}
    </Section>
  );
}
