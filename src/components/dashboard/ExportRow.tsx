import { useState, type ReactElement } from 'react';
import { useBusinessToday } from '../../hooks/core/useBusinessToday';
import { useIsOffline } from '../../hooks/core/useIsOffline';
import { useShareOrderLines } from '../../hooks/finance/useSpend';
import { getErrorMessage } from '../../services/core/apiError';
import type { Period } from '../../types/finance';
import { getLastMonth, listPresetPeriods, type NamedPeriod } from '../../utils/periods';
import { Button } from '../shared/Button';
import { Chip } from '../shared/Chip';
import { ChipRow } from '../shared/ChipRow';
import { ListRow } from '../shared/ListRow';
import { Notice } from '../shared/Notice';
import { Sheet } from '../shared/Sheet';
import { PeriodFields } from './PeriodFields';

/** A list row that opens the export. Its period starts as `initialPeriod`, or else last month. */
export function ExportRow({ initialPeriod }: { initialPeriod?: NamedPeriod }): ReactElement {
  const today = useBusinessToday();
  const isOffline = useIsOffline();
  const sharing = useShareOrderLines();
  const [isOpen, setIsOpen] = useState(false);
  const [period, setPeriod] = useState<Period & { label?: string }>(() => getLastMonth(today));
  const presets = listPresetPeriods(today);

  function openSheet(): void {
    sharing.reset();
    setPeriod(initialPeriod ?? period);
    setIsOpen(true);
  }

  const footer = (
    <>
      {isOffline && <Notice tone="neutral" icon="cloud-off-outline" message="You're offline. Reconnect to export." />}
      {!isOffline && sharing.isError && <Notice tone="error" message={getErrorMessage(sharing.error)} />}
      <Button
        label="Export CSV"
        icon="export-variant"
        isLoading={sharing.isPending}
        isDisabled={isOffline}
        onPress={() => sharing.mutate(period, { onSuccess: () => setIsOpen(false) })}
      />
    </>
  );

  return (
    <>
      <ListRow
        icon="file-delimited-outline"
        iconTone="neutral"
        title="Export order lines"
        subtitle="A CSV file for your spreadsheet"
        onPress={openSheet}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Export order lines"
        subtitle="One row per product, with tax, cost centre and credits."
        footer={footer}
      >
        <ChipRow isWrapping>
          {presets.map(preset => (
            <Chip
              key={preset.label}
              label={preset.label}
              isSelected={preset.label === period.label}
              role="radio"
              onPress={() => setPeriod(preset)}
            />
          ))}
        </ChipRow>
        <PeriodFields period={period} onChange={setPeriod} />
      </Sheet>
    </>
  );
}
