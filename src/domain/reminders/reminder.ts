import { z } from 'zod';
import { PRAYERS, type Prayer } from '../types';

export const LEAD_MINUTES = { min: 5, max: 60, initial: 15 } as const;

const reminderSettingsSchema = z.object({
  leadMinutes: z.number().int().min(LEAD_MINUTES.min).max(LEAD_MINUTES.max),
  prayers: z.array(z.enum(PRAYERS)).min(1),
  jumuahSessionIndex: z.number().int().min(0),
  sound: z.boolean(),
});

export const reminderSchema = reminderSettingsSchema.extend({
  id: z.string().min(1),
  placeId: z.string().min(1),
  /** Names the mosque when the directory is unavailable or no longer lists it. */
  placeName: z.string(),
  createdAt: z.string(),
});

export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
export type Reminder = z.infer<typeof reminderSchema>;

export function createInitialSettings(prayers: Prayer[]): ReminderSettings {
  return {
    leadMinutes: LEAD_MINUTES.initial,
    prayers,
    jumuahSessionIndex: 0,
    sound: true,
  };
}

/**
 * Makes Jumu'ah follow Dhuhr at a mosque without a Jumu'ah time. Otherwise an
 * update that adds one would replace Friday's Dhuhr and silence that alert.
 */
export function linkJumuahToDhuhr(
  settings: ReminderSettings,
  availablePrayers: Prayer[],
): ReminderSettings {
  if (availablePrayers.includes('jumuah')) {
    return settings;
  }
  const prayers = PRAYERS.filter(prayer =>
    settings.prayers.includes(prayer === 'jumuah' ? 'dhuhr' : prayer),
  );
  return { ...settings, prayers };
}
