import type { ReactElement } from 'react';

import type { StartListMapping } from '@/api/generated';
import { TileGrid } from '@/components/common';
import { Select } from '@/components/forms';
import type { StartListFileOptions } from '@/hooks/useStartListImport';

import {
  COLUMN_LABELS,
  COLUMN_NAMES,
  ENCODING_OPTIONS,
  listColumnOptions,
  listHeaderRowOptions,
  UNUSED_COLUMN_LABEL,
} from './mappingOptions';
import type { LoadedStartList } from './useStartListFile';

interface MappingFieldsProps {
  startList: LoadedStartList;
  mapping: StartListMapping;
  onChangeMapping: (mapping: StartListMapping) => void;
  onChangeOptions: (options: StartListFileOptions) => void;
}

export default function MappingFields({
  startList: { table, options },
  mapping,
  onChangeMapping,
  onChangeOptions,
}: MappingFieldsProps): ReactElement {
  const columnOptions = listColumnOptions(table.rows, mapping.headerRowNumber);

  return (
    <TileGrid minTileWidth={148}>
      {COLUMN_NAMES.map((columnName) => (
        <Select
          key={columnName}
          label={COLUMN_LABELS[columnName]}
          options={columnOptions}
          // An unused field shows the muted placeholder, so that the mapped ones stand out.
          placeholder={UNUSED_COLUMN_LABEL}
          value={mapping.columns[columnName] ?? undefined}
          onChange={(index) =>
            onChangeMapping({ ...mapping, columns: { ...mapping.columns, [columnName]: index } })
          }
        />
      ))}
      <Select
        label="Headings"
        options={listHeaderRowOptions(table.rows)}
        value={mapping.headerRowNumber}
        onChange={(headerRowNumber) => onChangeMapping({ ...mapping, headerRowNumber })}
      />
      {table.sheetName === null ? (
        <Select
          label="Alphabet"
          options={ENCODING_OPTIONS}
          value={options.encoding}
          onChange={(encoding) => onChangeOptions({ encoding })}
        />
      ) : (
        <Select
          label="Sheet"
          options={table.sheetNames.map((name) => ({ value: name, label: name }))}
          value={table.sheetName}
          onChange={(sheetName) => onChangeOptions({ sheetName })}
        />
      )}
    </TileGrid>
  );
}
