import { act, fireEvent, screen } from '@testing-library/react-native';

// FlashList recycles its cells, so their order in the tree is not their order on screen.
const getCellIndex = (element) => element.props.index ?? getCellIndex(element.parent);

/** Returns the point names of the mounted checklist rows, in screen order. */
export const listRowNames = () =>
  screen
    .queryAllByRole('checkbox')
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(({ props }) => props.accessibilityLabel.replace(/ visited$/, ''));

/** Queries by label, since a query by role also matches the card of the next point, which shows the same name. */
export const pressPointRow = async (name) => {
  const row = await screen.findByLabelText(name);
  await act(async () => fireEvent.press(row));
};
