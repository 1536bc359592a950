import type { OpeningErrorCode } from '@/domain/design/openings/errorCodes';

export const openingErrors: Record<OpeningErrorCode, string> = {
  objectLimitReached: 'A design can hold {{maxCount}} of these. Delete one to add another.',
  openingDoesNotFit: 'It does not fit here. It needs {{widthM, fixed}} m of free wall, and 0.1 m from each end.',
  tooManyEntrances: 'A house can have two main entrances, for guests and family. Use a door for any other way in.',
  sillOutOfRange: 'The sill of this window can be from 0 to {{maxHeightM, fixed}} m high.',
  balconyNeedsUpperFloor: 'Balconies need an upper floor',
  outdoorNeedsExteriorWall: 'A terrace or balcony goes on an outer wall.',
  outdoorTooSmall: 'A terrace or balcony must be at least {{sizeM, fixed}} m each way.',
  placementOverlapsWall: 'A wall is in the way. Choose free floor inside a room.',
  placementOverlapsItem: 'Another item is in the way. Choose a free spot.',
  placementOverlapsStair: 'The stair is in the way. Choose a free spot.',
  placementCannotRotate: 'There is no space to rotate it here. Move it to a clearer spot first.',
  placementHasNoSpace: 'This room has no space left for it. Drag it to another room, or replace it with a smaller one.',
  furnitureDoesNotFit:
    'It does not fit here. It needs free floor {{widthM, fixed}} m wide and {{depthM, fixed}} m deep.',
  replacementDoesNotFit: 'That one does not fit in the same place. Choose a smaller one, or make space first.',
  colorNotOffered: 'This item does not come in that colour. Choose one of those shown.',
  stairNeedsUpperFloor: 'A stair needs a floor above it. Add a floor first.',
  stairBlockedAbove: 'A wall or item on the floor above is in the way. Choose a spot that is free on both floors.',
  stairDoesNotFit:
    'This stair needs a space {{widthM, fixed}} m wide and {{depthM, fixed}} m deep that is free on both floors.',
};
