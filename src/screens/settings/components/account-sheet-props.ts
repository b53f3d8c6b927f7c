import type { Schemas } from '../../../api/types';

/** These sheets are open while they are mounted. */
export interface AccountSheetProps {
  account: Schemas['Account'];
  onClose: () => void;
}
