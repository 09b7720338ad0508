import { MAX_PLAYERS_PER_FLIGHT } from '@fairpace/domain';
import { type ReactElement, useState } from 'react';

import type { SheetColumns, SheetMapping } from '@/api/generated';
import { Button, Row, TileGrid } from '@/components/common';
import { Select } from '@/components/forms';

import {
  COLUMN_LABELS,
  ENCODING_OPTIONS,
  listColumnOptions,
  listHeaderRowOptions,
  UNUSED_COLUMN_LABEL,
} from './mappingOptions';
import type { LoadedSheet, SheetReader } from './useSheetReader';

export interface ColumnChoice {
  /** Always shown. */
  main: readonly (keyof SheetColumns)[];
  /** Shown when they are mapped, or on request. */
  optional: readonly (keyof SheetColumns)[];
}

interface MappingFieldsProps {
  sheet: LoadedSheet;
  columnChoice: ColumnChoice;
  mapping: SheetMapping;
  onChangeMapping: (mapping: SheetMapping) => void;
  onChangeSource: SheetReader['readFile'];
}

export default function MappingFields({
  sheet: { table, source },
  columnChoice: { main, optional },
  mapping,
  onChangeMapping,
  onChangeSource,
}: MappingFieldsProps): ReactElement {
  const [isShowingAll, setIsShowingAll] = useState(false);
  const { columns, otherPlayers = [] } = mapping;
  const columnOptions = listColumnOptions(table.rows, mapping.headerRowNumber);
  const optionalNames = optional.filter(
    (name) => isShowingAll || typeof table.mapping.columns[name] === 'number',
  );
  const playerFields =
    isShowingAll && otherPlayers.length < MAX_PLAYERS_PER_FLIGHT - 1
      ? [...otherPlayers, {}]
      : otherPlayers;

  function renderColumnField(
    label: string,
    index: number | null | undefined,
    onChange: (index: number | null) => void,
  ): ReactElement {
    return (
      <Select
        key={label}
        label={label}
        options={columnOptions}
        // An unused field shows the muted placeholder, so that the mapped ones stand out.
        placeholder={UNUSED_COLUMN_LABEL}
        value={index ?? undefined}
        onChange={onChange}
      />
    );
  }

  function changeOtherPlayer(playerIndex: number, name: number | null): void {
    const players = [...otherPlayers];
    players[playerIndex] = name === null ? {} : { ...players[playerIndex], name };
    onChangeMapping({ ...mapping, otherPlayers: players });
  }

  return (
    <>
      <TileGrid minTileWidth={148}>
        {[...main, ...optionalNames].map((name) =>
          renderColumnField(COLUMN_LABELS[name], columns[name], (index) =>
            onChangeMapping({ ...mapping, columns: { ...columns, [name]: index } }),
          ),
        )}
        {playerFields.map(({ name, lastName }: SheetColumns, playerIndex) =>
          renderColumnField(`Player ${playerIndex + 2}`, name ?? lastName, (index) =>
            changeOtherPlayer(playerIndex, index),
          ),
        )}
        <Select
          label="Headings"
          options={listHeaderRowOptions(table.rows)}
          value={mapping.headerRowNumber}
          onChange={(headerRowNumber) => onChangeMapping({ ...mapping, headerRowNumber })}
        />
        {source && table.sheetName === null && (
          <Select
            label="Alphabet"
            options={ENCODING_OPTIONS}
            value={source.options.encoding}
            onChange={(encoding) => onChangeSource({ ...source, options: { encoding } })}
          />
        )}
        {source && table.sheetName !== null && (
          <Select
            label="Sheet"
            options={table.sheetNames.map((name) => ({ value: name, label: name }))}
            value={table.sheetName}
            onChange={(sheetName) => onChangeSource({ ...source, options: { sheetName } })}
          />
        )}
      </TileGrid>
      {!isShowingAll && (
        <Row>
          <Button
            variant="text"
            icon="plus"
            label="More columns"
            onPress={() => setIsShowingAll(true)}
          />
        </Row>
      )}
    </>
  );
}
