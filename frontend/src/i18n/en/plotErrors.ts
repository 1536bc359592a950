import type { PlotErrorCode } from '@/domain/design/plot/errorCodes';

export const plotErrors: Record<PlotErrorCode, string> = {
  tooFewCorners: 'A shape needs at least 3 corners. Add another first.',
  tooManyCorners: 'There can be at most {{maxCount}} corners. Undo, or tap a corner and delete it.',
  cornerRepeated: 'Two corners are on the same spot. Move the red corner or delete it.',
  cornerSpike: 'The outline doubles back at the red corner. Move that corner or delete it.',
  sidesCross: 'The two red sides cross. Drag a corner until they are apart.',
  plotTooSmall: 'A plot must be at least 100 m². Make it larger.',
  plotTooFar: 'This plot is past the edge of the drawing area. Start over and draw it again.',
  plotTooLarge: 'A plot can be at most 5,000 m². Make it smaller.',
  lengthOutOfRange: 'Use a length between {{minM, amount}} and {{maxM, amount}} m.',
  angleOutOfRange: 'Use an angle between 0° and 360°.',
  deedSideTooLong: 'Side {{from}}–{{to}} is too long for the other sides to meet. It can be at most {{maxM, fixed}} m.',
  deedSideMismatch:
    'Side {{from}}–{{to}} does not fit the lengths beside it. With them it must be {{minM, fixed}} to {{maxM, fixed}} m.',
  deedDiagonalMismatch:
    'Diagonal {{from}}–{{to}} does not fit the boundary from corner {{sidesFrom}} to {{sidesTo}}. Check the red lengths: they need a diagonal of {{minM, fixed}} to {{maxM, fixed}} m.',
  footprintOutsidePlot: 'The building crosses the plot boundary. Move it inside or make it smaller.',
  houseOutsidePlot: 'Part of the house is outside the plot. Move or rotate it, or go back and check the plot.',
  wallHeightBelowOpening: 'A door or window would not fit. The walls must be at least {{minM, fixed}} m high.',
  noWallsToCopy: 'No wall from the floor below fits on this floor.',
};
