export const compare = {
  title: 'Compare',
  subtitle: 'Two houses at the same scale',
  choose: 'Choose a house',
  slots: { first: 'First house', second: 'Second house' },
  sourceModel: 'The model it came from',
  rooms: 'Rooms',
  moveInCost: 'Move-in cost',
  total: 'Total',
  hint: 'Choose a second design or a model to see the differences.',
};
