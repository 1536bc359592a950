import { auth } from './auth';
import { colors } from './colors';
import { common } from './common';
import { compare } from './compare';
import { designErrors } from './designErrors';
import { designs } from './designs';
import { editor } from './editor';
import { estimate } from './estimate';
import { exporting } from './exporting';
import { finishes } from './finishes';
import { furniture } from './furniture';
import { models } from './models';
import { openingErrors } from './openingErrors';
import { openings } from './openings';
import { plot } from './plot';
import { plotErrors } from './plotErrors';
import { review } from './review';
import { rooms } from './rooms';
import { savings } from './savings';
import { scene } from './scene';
import { settings } from './settings';
import { structure } from './structure';
import { sync } from './sync';
import { wallErrors } from './wallErrors';
import { walls } from './walls';

export const ar = {
  auth,
  colors,
  common,
  compare,
  designs,
  editor,
  estimate,
  exporting,
  finishes,
  furniture,
  models,
  openings,
  plot,
  review,
  rooms,
  savings,
  scene,
  settings,
  structure,
  sync,
  walls,
  errors: { ...designErrors, ...plotErrors, ...wallErrors, ...openingErrors },
};
