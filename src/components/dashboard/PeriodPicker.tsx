import { useState, type ReactElement } from 'react';
import { useBusinessToday } from '../../hooks/core/useBusinessToday';
import type { Period } from '../../types/finance';
import { formatPeriod, listPresetPeriods, type NamedPeriod } from '../../utils/periods';
import { Button } from '../shared/Button';
import { Chip } from '../shared/Chip';
import { OptionSheet } from '../shared/OptionSheet';
import { Sheet } from '../shared/Sheet';
import { PeriodFields } from './PeriodFields';

const CUSTOM_LABEL = 'Custom range';

interface PeriodPickerProps {
  period: NamedPeriod;
  onChange: (period: NamedPeriod) => void;
}

export function PeriodPicker({ period, onChange }: PeriodPickerProps): ReactElement {
  const presets = listPresetPeriods(useBusinessToday());
  const [isPresetsOpen, setIsPresetsOpen] = useState(false);
  const [isRangeOpen, setIsRangeOpen] = useState(false);
  const [range, setRange] = useState<Period>(period);

  function selectPeriod(label: string): void {
    const preset = presets.find(candidate => candidate.label === label);
    if (preset) {
      onChange(preset);
    } else {
      setRange(period);
      setIsRangeOpen(true);
    }
  }

  function applyRange(): void {
    onChange({ ...range, label: CUSTOM_LABEL });
    setIsRangeOpen(false);
  }

  return (
    <>
      <Chip
        label={period.label}
        accessibilityLabel={`Period: ${period.label}`}
        icon="calendar-outline"
        trailingIcon="chevron-down"
        onPress={() => setIsPresetsOpen(true)}
      />
      <OptionSheet
        isOpen={isPresetsOpen}
        onClose={() => setIsPresetsOpen(false)}
        title="Period"
        options={[
          ...presets.map(preset => ({ value: preset.label, label: preset.label, description: formatPeriod(preset) })),
          { value: CUSTOM_LABEL, label: CUSTOM_LABEL, description: 'Choose the first and last day' },
        ]}
        value={period.label}
        onSelect={selectPeriod}
      />
      <Sheet
        isOpen={isRangeOpen}
        onClose={() => setIsRangeOpen(false)}
        title={CUSTOM_LABEL}
        footer={<Button label="Show spend" onPress={applyRange} />}
      >
        <PeriodFields period={range} onChange={setRange} />
      </Sheet>
    </>
  );
}
