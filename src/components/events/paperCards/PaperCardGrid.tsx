import { type CardHole, getHoleLabel, HOLES_PER_NINE } from '@fairpace/domain';
import { groupBy, sortBy, sumBy } from 'es-toolkit';
import { Fragment, type ReactElement, useRef } from 'react';
import { ScrollView, StyleSheet, type TextInput, View } from 'react-native';

import type { PlayerCard } from '@/api/generated';
import { Column, Row, Text } from '@/components/common';
import { MIN_TOUCH_SIZE } from '@/theme';
import { abbreviateHoleLabel, formatHoleName, type NamedNines } from '@/utils';

import PaperCardCell, { CELL_WIDTH, type Direction } from './PaperCardCell';
import { type CellTexts, getCellKey } from './paperScores';

interface PaperCardGridProps {
  cards: PlayerCard[];
  course: NamedNines;
  texts: CellTexts;
  onChange: (cellKey: string, text: string) => void;
}

/** A row for each card. A complete score moves the focus to the next hole, and then to the next card. */
export default function PaperCardGrid({
  cards,
  course,
  texts,
  onChange,
}: PaperCardGridProps): ReactElement {
  const inputs = useRef(new Map<string, TextInput | null>());
  const holes = sortBy(cards[0]?.holes ?? [], ['number']);
  const nines = Object.entries(
    groupBy(holes, ({ number }) => (number <= HOLES_PER_NINE ? 'Out' : 'In')),
  );
  const cellKeys = cards.flatMap(({ roundId }) =>
    holes.map(({ number }) => getCellKey(roundId, number)),
  );
  const firstBlankKey = cellKeys.find((key) => !texts[key]);

  function moveFocus(key: string, direction: Direction): void {
    const offset = { right: 1, left: -1, down: holes.length, up: -holes.length }[direction];
    inputs.current.get(cellKeys[cellKeys.indexOf(key) + offset] ?? '')?.focus();
  }

  function renderCell({ roundId, name }: PlayerCard, { number }: CardHole): ReactElement {
    const key = getCellKey(roundId, number);
    return (
      <PaperCardCell
        key={key}
        ref={(input) => void inputs.current.set(key, input)}
        label={`${name}, ${formatHoleName(getHoleLabel(course, number))}`}
        text={texts[key] ?? ''}
        autoFocus={key === firstBlankKey}
        onChange={(text) => onChange(key, text)}
        onMove={(direction) => moveFocus(key, direction)}
      />
    );
  }

  function renderSum({ roundId }: PlayerCard, summedHoles: CardHole[]): ReactElement {
    const strokes = sumBy(
      summedHoles,
      ({ number }) => Number(texts[getCellKey(roundId, number)]) || 0,
    );
    return (
      <Text variant="titleLarge" align="center" style={styles.sum}>
        {strokes || ''}
      </Text>
    );
  }

  function renderTitle(title: string, detail?: number): ReactElement {
    return (
      <Column key={title} align="center" style={detail === undefined ? styles.sum : styles.cell}>
        <Text variant="labelMedium">{title}</Text>
        <Text variant="caption" color="onSurfaceVariant">
          {detail ?? ' '}
        </Text>
      </Column>
    );
  }

  return (
    <Row align="flex-start">
      <Column gap="xs" style={styles.names}>
        <View>
          <Text variant="labelMedium">Hole</Text>
          <Text variant="caption" color="onSurfaceVariant">
            Par
          </Text>
        </View>
        {cards.map(({ roundId, name }) => (
          <View key={roundId} style={styles.name}>
            <Text variant="titleSmall" numberOfLines={2} maxFontSizeMultiplier={1.1}>
              {name}
            </Text>
          </View>
        ))}
      </Column>
      <ScrollView horizontal keyboardShouldPersistTaps="handled">
        <Column gap="xs">
          <Row gap="xs">
            {nines.map(([title, nineHoles]) => [
              ...nineHoles.map(({ number, par }) =>
                renderTitle(abbreviateHoleLabel(getHoleLabel(course, number)), par),
              ),
              renderTitle(title),
            ])}
            {nines.length > 1 && renderTitle('Total')}
          </Row>
          {cards.map((card) => (
            <Row key={card.roundId} gap="xs">
              {nines.map(([title, nineHoles]) => (
                <Fragment key={title}>
                  {nineHoles.map((hole) => renderCell(card, hole))}
                  {renderSum(card, nineHoles)}
                </Fragment>
              ))}
              {nines.length > 1 && renderSum(card, holes)}
            </Row>
          ))}
        </Column>
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  names: { width: 124, maxWidth: '30%' },
  name: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  cell: { width: CELL_WIDTH },
  sum: { width: 40 },
});
