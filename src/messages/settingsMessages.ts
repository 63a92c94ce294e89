import type { SettingsRefusalCode } from '@skaftin/domain/callables/settings';
import {
  MAX_CLOSED_RANGE_COUNT,
  MAX_DINING_PLAN_COUNT,
  MAX_RESIDENCE_COUNT,
} from '@skaftin/domain/campus';
import type { RefusalMessages } from './refusalMessage';

export const settingsMessages: RefusalMessages<SettingsRefusalCode> = {
  meal_windows_overlap: 'These times overlap another meal. Change one of them.',
  closed_ranges_overlap: 'Some of these dates are already closed. Choose other dates.',
  too_many_closed_ranges: `The calendar holds ${MAX_CLOSED_RANGE_COUNT} sets of closed dates. Delete a past one first.`,
  duplicate_name: 'That name is already in use. Choose another.',
  too_many_dining_plans: `You can have up to ${MAX_DINING_PLAN_COUNT} dining plans. Delete one first.`,
  too_many_residences: `You can have up to ${MAX_RESIDENCE_COUNT} residences. Delete one first.`,
  dining_plan_in_use: 'Students are still on this dining plan. Move them to another plan first.',
  residence_in_use: 'Students still live in this residence. Move them to another one first.',
};
