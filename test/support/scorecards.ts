import { applyScoreEdit, createScoreEntry } from '@fairpace/domain';

import { MOCK_COURSE } from '../../dev/mock-server/handlers/courses';

/** A card whose `roundId` is `name`. `strokes` starts at hole 1; null leaves a hole unscored. */
export function createPlayerCard(name, strokes = [], entryOverrides = {}) {
  return {
    roundId: name,
    name,
    playingHandicap: null,
    holes: MOCK_COURSE.holes,
    entries: strokes.map((value, index) => ({
      ...applyScoreEdit(createScoreEntry(index + 1), { strokes: value, editedAt: 1 }),
      ...entryOverrides,
    })),
  };
}
