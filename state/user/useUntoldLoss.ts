// Whether the user has yet to hear that their stored data could not be read.
import { useState } from 'react';
import { hasUntoldLoss, markLossTold } from '../../core/storage/user/userStore';
import { useChangeUserValue, type UserValue, useUserValue } from './userValue';

const UNTOLD_LOSS: UserValue<boolean> = {
  name: 'untoldLoss',
  read: ({ user }) => hasUntoldLoss(user),
  write: ({ user }) => markLossTold(user),
};

export function useUntoldLoss(): { untold: boolean; acknowledge(): void } {
  const change = useChangeUserValue(UNTOLD_LOSS);
  const stored = useUserValue(UNTOLD_LOSS).data ?? false;
  // The notice covers the app, so it closes even when a full disk cannot record that.
  const [told, setTold] = useState(false);
  return {
    untold: stored && !told,
    acknowledge() {
      setTold(true);
      void change(() => false);
    },
  };
}
