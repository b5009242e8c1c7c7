import { PAPER_WIDTHS_MM } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGroup } from '../../ui/choice-group';
import { Card } from '../../ui/layout';
import { Text } from '../../ui/text';
import { usePrinterSettings } from './use-printer-settings';

export function PaperWidthCard(): ReactNode {
  const { t } = useTranslation();
  const [settings, updateSettings] = usePrinterSettings();
  const label = t('printing.settings.paperWidth');
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {label}
      </Text>
      <ChoiceGroup
        label={label}
        choices={PAPER_WIDTHS_MM.map((paperWidthMm) => ({
          value: paperWidthMm,
          label: t('printing.settings.paperWidthValue', { paperWidthMm }),
        }))}
        value={settings.paperWidthMm}
        onChange={(paperWidthMm) => updateSettings({ paperWidthMm })}
      />
    </Card>
  );
}
