import { applyScoreEdit, createScoreEntry } from '@fairpace/domain';

import { MOCK_COURSE } from '../../dev/mock-server/handlers/courses/courses';
import { MOCK_CARD_DEFAULTS } from '../../dev/mock-server/handlers/flights/scores';

/** A card whose `roundId` is `name`. `strokes` starts at hole 1; null leaves a hole unscored. */
export function createPlayerCard(name, strokes = [], entryOverrides = {}) {
  return {
    ...MOCK_CARD_DEFAULTS,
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
