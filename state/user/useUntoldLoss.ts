// Whether the user has yet to hear that their stored data could not be read.
import { hasUntoldLoss, markLossTold } from '../../core/storage/user/userStore';
import { useChangeUserValue, type UserValue, useUserValue } from './userValue';

const UNTOLD_LOSS: UserValue<boolean> = {
  name: 'untoldLoss',
  read: ({ user }) => hasUntoldLoss(user),
  write: ({ user }) => markLossTold(user),
};

export function useUntoldLoss(): { untold: boolean; acknowledge(): void } {
  const change = useChangeUserValue(UNTOLD_LOSS);
  return { untold: useUserValue(UNTOLD_LOSS).data ?? false, acknowledge: () => void change(() => false) };
}
