import type { ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { Button, Column, IconCircle, Notice, Row, Strong, Text } from '@/components/common';

const EXPORT_URL = 'https://www.openstreetmap.org/export';
const GOLF_QUERY = `[out:json];
(
  nwr[golf]({{bbox}});
  wr[leisure=golf_course]({{bbox}});
  nwr[natural~"^(water|wood|scrub|tree|tree_row)$"]({{bbox}});
  wr[landuse=forest]({{bbox}});
  way[waterway]({{bbox}});
  way[golf_cart]({{bbox}});
);
out geom;`;
const OVERPASS_URL = `https://overpass-turbo.eu/?Q=${encodeURIComponent(GOLF_QUERY)}`;

export default function ImportInstructions(): ReactElement {
  return (
    <Column gap="md">
      <Row wrap gap="md" justify="flex-end">
        <IconCircle icon="numeric-1" label="Step 1" />
        <Text style={styles.step}>
          Search for your club, and zoom until the whole course just fits.
        </Text>
        <Button
          label="OpenStreetMap"
          trailingIcon="open-in-new"
          variant="tonal"
          onPress={() => Linking.openURL(EXPORT_URL)}
        />
      </Row>
      <Row gap="md">
        <IconCircle icon="numeric-2" label="Step 2" />
        <Text style={styles.step}>
          Choose <Strong>Export</Strong> at the top, then the blue <Strong>Export</Strong> button.
          You get a file named map.osm.
        </Text>
      </Row>
      <Row gap="md">
        <IconCircle icon="numeric-3" label="Step 3" />
        <Text style={styles.step}>
          Choose that file here. GeoJSON, Overpass JSON and Fairpace exports work too.
        </Text>
      </Row>
      <Notice
        tone="neutral"
        title="Area too large to export?"
        action={{
          label: 'Overpass Turbo',
          trailingIcon: 'open-in-new',
          onPress: () => Linking.openURL(OVERPASS_URL),
        }}
      >
        Find the course on Overpass Turbo, choose Run, then Export and GeoJSON.
      </Notice>
    </Column>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
