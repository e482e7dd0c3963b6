import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '@/components/common/Chip';
import { FieldFrame } from '@/components/form/FieldFrame';
import { TextField } from '@/components/form/TextField';
import type { FieldProps } from '@/hooks/useForm';
import { formatProcess, STANDARD_PROCESSES } from '@/lib/processes';

interface ProcessFieldProps extends FieldProps<string> {
  /** The processes that the order already has output for, which may include custom ones. */
  usedProcesses: string[];
}

/** Chooses a process with one tap, or takes the name of another one. */
export function ProcessField({ value, onChange, error, usedProcesses }: ProcessFieldProps) {
  const { t } = useTranslation();
  const processes = [...new Set([...STANDARD_PROCESSES, ...usedProcesses])];
  const [isOtherChosen, setIsOtherChosen] = useState(false);
  const isTyped = isOtherChosen || (value !== '' && !processes.includes(value));

  function selectProcess(process: string): void {
    setIsOtherChosen(process === '');
    onChange(process);
  }

  return (
    <>
      <FieldFrame label={t('production.process')} error={isTyped ? undefined : error}>
        <ChipGroup>
          {processes.map((process) => (
            <Chip
              key={process}
              label={formatProcess(process)}
              isSelected={!isTyped && process === value}
              onPress={() => selectProcess(process)}
            />
          ))}
          <Chip label={t('production.otherProcess')} isSelected={isTyped} onPress={() => selectProcess('')} />
        </ChipGroup>
      </FieldFrame>
      {isTyped && (
        <TextField
          value={value}
          onChange={onChange}
          error={error}
          label={t('production.processName')}
          autoFocus={isOtherChosen}
        />
      )}
    </>
  );
}
