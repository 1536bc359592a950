export const structure = {
  builtArea: 'Built area: {{area}}',
  hint: 'Drag a corner or an outer wall, or tap it.',
  parts: { corner: 'Corner', side: 'Outer wall' },
  wallLength: 'Wall length',
  wallHeight: 'Wall height',
  copyWalls: 'Copy walls from below',
  editPlot: 'Edit plot',
  removeFloorTitle: 'Remove the {{floorName}}?',
  removeUpperFloorsTitle: 'Remove both upper floors?',
  removeMessage: 'The walls, rooms and furniture there go too, with the stairs that lead up. You can undo this.',
  remove: 'Remove',
};
