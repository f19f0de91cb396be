// The user's flight category rules.
import { type CategoryRules, STANDARD_RULES } from '../../core/category/rules';
import { readRules, writeRules } from '../../core/storage/user/categoryRules';
import { type Change, useChangeUserValue, type UserValue, useUserValue } from './userValue';

export const RULES: UserValue<CategoryRules> = {
  name: 'rules',
  read: ({ user }) => readRules(user),
  write: ({ user }, rules) => writeRules(user, rules),
};

export const useRules = (): CategoryRules => useUserValue(RULES).data ?? STANDARD_RULES;

export const useChangeRules = (): Change<CategoryRules> => useChangeUserValue(RULES);
