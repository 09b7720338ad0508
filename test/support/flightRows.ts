import { screen, within } from '@testing-library/react-native';

/** The title, subtitle and spoken status of each row in the overview's flight list. */
export function listFlightRows() {
  return screen.getAllByRole('button', { name: / · Hole / }).map((row) => {
    const [title, subtitle] = within(row).getAllByText(/\w/);
    const status = within(row).getByLabelText(/ min/);
    return [title.props.children, subtitle.props.children, status.props['aria-label']];
  });
}
