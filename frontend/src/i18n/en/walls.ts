export const walls = {
  tools: { draw: 'Draw', move: 'Move' },
  hints: {
    draw: 'Drag across the house to draw a wall, or tap its corners one by one.',
    chain: 'Tap where this wall ends. End on another wall to close the room.',
    move: 'Drag a wall to move it. Tap it to type its size or delete it.',
  },
  endChain: 'End wall',
  drawFromHere: 'Start a new wall here',
  wallLength: 'Wall length',
  clearances: { left: 'Space on the left', right: 'Space on the right', top: 'Space above', bottom: 'Space below' },
  deleteWall: 'Delete wall',
  deleteTitle: 'Delete this wall?',
  deleteResult: 'The result: {{name, isolate}}, {{area}}.',
  deletedOpenings_one: 'Its door or window goes with it.',
  deletedOpenings_other: 'Its {{count}} doors and windows go with it.',
};
