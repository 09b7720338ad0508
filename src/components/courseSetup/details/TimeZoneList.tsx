import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyView, ListRow, SearchField } from '@/components/common';
import { spacing } from '@/theme';
import { joinDetails } from '@/utils';

import { formatTimeZone, searchTimeZones } from './timeZones';

interface TimeZoneListProps {
  selectedName: string;
  onSelect: (name: string) => void;
}

export default function TimeZoneList({ selectedName, onSelect }: TimeZoneListProps): ReactElement {
  const [query, setQuery] = useState('');
  const timeZones = searchTimeZones(query, selectedName);

  return (
    <>
      <SearchField label="Search by country or city" value={query} onChangeText={setQuery} />
      <View style={styles.list}>
        {timeZones.map(({ name, countryName, mainCities }) => (
          <ListRow
            key={name}
            title={formatTimeZone(name)}
            subtitle={joinDetails(countryName, mainCities.join(', '))}
            isSelected={name === selectedName}
            onPress={() => onSelect(name)}
          />
        ))}
        {timeZones.length === 0 && (
          <EmptyView
            illustration="search"
            title="Find your time zone"
            message="Type your country, or a large city near the course."
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: 280, marginHorizontal: -spacing.lg },
});
