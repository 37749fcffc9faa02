import { constraints } from '../api/constraints.gen';
import type { components } from '../api/schema.gen';

type Schemas = components['schemas'];

export type Badge = Schemas['Badge'];
export type Category = Schemas['Category'];
export type DirectoryVersion = Schemas['DirectoryVersion'];
export type IqamahTime = Schemas['IqamahTime'];
export type Place = Schemas['Place'];
export type Prayer = Schemas['Prayer'];
export type Province = Schemas['Province'];
export type Snapshot = Schemas['Snapshot'];
export type SubmissionBody = Schemas['Submission'];

export interface Coordinates {
  lat: number;
  lng: number;
}

export const BADGES = constraints.Badge.enum;
export const CATEGORIES = constraints.Category.enum;
export const PRAYERS = constraints.Prayer.enum;
export const PROVINCES = constraints.Province.enum;
