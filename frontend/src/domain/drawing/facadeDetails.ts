// The parts of a facade that the customer does not choose. Elevations and the 3D view draw them alike.

/** Materials keep their true colours in both themes and in print. */
export const FACADE_COLORS = { trim: '#F8F4EA', plinth: '#B5AD9D', railing: '#55627A', glass: '#BBD8F2' };

export const SURROUND_WIDTH_M = 0.09;
export const SILL_OVERHANG_M = 0.16;
export const COPING_HEIGHT_M = 0.12;
