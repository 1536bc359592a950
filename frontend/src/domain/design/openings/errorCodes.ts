export type OpeningErrorCode = 'balconyNeedsUpperFloor';
