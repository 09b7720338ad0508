import { createHoleDraft } from '@fairpace/domain';
import { render, screen } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

import { Icon } from '@/components/common';
import { lightTheme } from '@/theme';

import { createMapHole, createMapWrapper } from '../../../test/support/maps';
import CourseThumbnail from './CourseThumbnail';

function renderThumbnail(holes) {
  render(<CourseThumbnail holes={holes} width={96} height={64} />, { wrapper: createMapWrapper() });
}

it('draws the green of each hole', () => {
  renderThumbnail([createMapHole(1), createMapHole(2)]);

  const fills = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill);
  expect(fills.filter((fill) => fill === lightTheme.map.course.green)).toHaveLength(2);
});

it('shows an icon for a draft without positions', () => {
  renderThumbnail([createHoleDraft(1)]);

  expect(screen.UNSAFE_getByType(Icon).props.name).toBe('golf');
});
