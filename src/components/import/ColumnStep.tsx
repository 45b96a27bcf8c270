import { Fragment, useMemo, type ReactNode } from 'react';

import { ImportStepScreen } from '@/components/import/ImportStepScreen';
import { MappingRow } from '@/components/import/MappingRow';
import { PositionProblemBanner } from '@/components/import/PositionProblemBanner';
import { UnmappedColumns } from '@/components/import/UnmappedColumns';
import { Banner } from '@/components/shared/Banner';
import { Button } from '@/components/shared/Button';
import { FieldMessage } from '@/components/shared/FieldMessage';
import { ListGroup } from '@/components/shared/ListGroup';
import { RadioRow } from '@/components/shared/RadioRow';
import { SectionTitle } from '@/components/shared/SectionTitle';
import { detectColumnFormats } from '@/services/import/columnFormats';
import type { ImportDraft } from '@/services/import/importDraft';
import { listTargets, listUnmappedTargets } from '@/services/import/targets';
import { formatCount } from '@/utils/formatNumber';

interface ColumnStepProps {
  draft: ImportDraft;
  onChange: (draft: ImportDraft) => void;
  onContinue: () => void;
}

export function ColumnStep({ draft, onChange, onContinue }: ColumnStepProps): ReactNode {
  const { kind, fileName, table, project, mapping, answers } = draft;
  const targets = listTargets(kind, project.fields);
  const unmappedTargets = listUnmappedTargets(targets, mapping);
  const { questions } = useMemo(
    () => detectColumnFormats(table, mapping, project.fields),
    [table, mapping, project],
  );

  function findInstruction(): string | undefined {
    if (unmappedTargets[0]) return `Choose a column for ${unmappedTargets[0].label} to continue.`;
    if (questions.some(({ key }) => !answers[key])) return 'Answer the question to continue.';
    return undefined;
  }
  const instruction = findInstruction();

  return (
    <ImportStepScreen
      kind={kind}
      stepNumber={2}
      detail={fileName}
      footer={
        <>
          <FieldMessage hint={instruction} />
          <Button
            label={`Preview ${formatCount(table.rows.length, 'row')}`}
            isDisabled={instruction !== undefined}
            onPress={onContinue}
          />
        </>
      }
    >
      <PositionProblemBanner draft={draft} onChange={onChange} />
      {questions.map(({ key, message, options }) => (
        <Fragment key={key}>
          <Banner tone={answers[key] ? 'info' : 'warning'} icon="help-outline" message={message} />
          <ListGroup role="radiogroup" aria-label={message}>
            {options.map(({ value, label, description }) => (
              <RadioRow
                key={value}
                title={label}
                subtitle={description}
                isSelected={answers[key] === value}
                onPress={() => onChange({ ...draft, answers: { ...answers, [key]: value } })}
              />
            ))}
          </ListGroup>
        </Fragment>
      ))}

      <SectionTitle title="Match your columns" />
      {table.headerLineNumber > 1 && (
        <FieldMessage hint={`The table starts at row ${table.headerLineNumber} of the file.`} />
      )}
      <ListGroup>
        {targets.map((target) => (
          <MappingRow
            key={target.key}
            target={target}
            table={table}
            columnIndex={mapping[target.key]}
            isMissing={unmappedTargets.includes(target)}
            onChange={(index) =>
              onChange({ ...draft, mapping: { ...mapping, [target.key]: index } })
            }
          />
        ))}
      </ListGroup>
      <UnmappedColumns draft={draft} onChange={onChange} />
    </ImportStepScreen>
  );
}
