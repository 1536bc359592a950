import type { components } from './api.generated';

type Schemas = components['schemas'];

/** A position on the plan in metres. x grows to the right and y grows down the screen. */
export type Point = Schemas['Point'];
export type Polygon = readonly Point[];

export type Design = Schemas['Design'];
export type Plot = Schemas['Plot'];
export type Footprint = Schemas['Footprint'];
export type Wall = Schemas['Wall'];
export type Room = Schemas['Room'];
export type RoomType = Schemas['RoomType'];
export type Opening = Schemas['Opening'];
export type Outdoor = Schemas['Outdoor'];
export type Stair = Schemas['Stair'];
export type FurniturePlacement = Schemas['FurniturePlacement'];
export type Rotation = FurniturePlacement['rotation'];

export type Catalog = Schemas['Catalog'];
export type CatalogItem = Schemas['CatalogItem'];
export type Appearance = Schemas['Appearance'];
export type Allowance = Schemas['Allowance'];
export type FinishPackage = Schemas['FinishPackage'];
export type PlanningRules = Schemas['PlanningRules'];
export type ModelDesign = Schemas['ModelDesign'];

export type User = Schemas['User'];
export type Locale = Schemas['Locale'];

/** The `subtype` of a catalogue item whose category is "finish". */
export type Surface = 'facade' | 'floor' | 'wall' | 'ceiling' | 'outdoor';
