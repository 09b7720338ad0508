import { type ReactElement, useState } from 'react';

import type { Participant } from '@/api/generated';
import { Column, Icon, ListRow, SearchField, Text } from '@/components/common';
import { useAppTheme } from '@/theme';
import { joinDetails } from '@/utils';

import { matchesSearch } from '../search';

interface ParticipantPickerProps {
  /** The likeliest first. */
  participants: Participant[];
  selectedId: string | undefined;
  onSelect: (participant: Participant) => void;
}

const VISIBLE_ROW_COUNT = 5;

export default function ParticipantPicker({
  participants,
  selectedId,
  onSelect,
}: ParticipantPickerProps): ReactElement {
  const { colors } = useAppTheme();
  const [searchText, setSearchText] = useState('');
  const matches = participants.filter(
    ({ id, name }) => id === selectedId || matchesSearch(name, searchText),
  );

  return (
    <>
      <SearchField label="Find a player" value={searchText} onChangeText={setSearchText} />
      <Column>
        {matches.slice(0, VISIBLE_ROW_COUNT).map((participant, index) => {
          const { id, name, accountName, hasScores } = participant;
          const isSelected = id === selectedId;
          return (
            <ListRow
              key={id}
              title={name}
              subtitle={joinDetails(
                hasScores ? 'Has scores' : 'No scores',
                accountName !== null && `Joined: ${accountName}`,
              )}
              hasDivider={index > 0}
              isSelected={isSelected}
              trailing={
                <Icon
                  name={isSelected ? 'check-circle' : 'circle-outline'}
                  size={24}
                  color={isSelected ? colors.primary : undefined}
                />
              }
              onPress={() => onSelect(participant)}
            />
          );
        })}
        {matches.length > VISIBLE_ROW_COUNT && (
          <Text color="onSurfaceVariant">
            Search to find one of the other {matches.length - VISIBLE_ROW_COUNT}.
          </Text>
        )}
        {matches.length === 0 && <Text color="onSurfaceVariant">No player found.</Text>}
      </Column>
    </>
  );
}
